import { listMemberActions } from './memberActions';

const MEMBERS = {
    owner: { userId: 'anna', role: 'admin' },
    admin: { userId: 'tom', role: 'admin' },
    otherAdmin: { userId: 'lena', role: 'admin' },
    member: { userId: 'maria', role: 'member' },
    otherMember: { userId: 'paul', role: 'member' },
} as const;

test.each([
    ['owner', 'admin', ['demote', 'transferOwnership', 'remove']],
    ['owner', 'member', ['promote', 'transferOwnership', 'remove']],
    ['admin', 'owner', []],
    ['admin', 'otherAdmin', ['demote', 'remove']],
    ['admin', 'member', ['promote', 'remove']],
    ['member', 'admin', []],
    ['member', 'otherMember', []],
] as const)('the actions of %s on %s are %j', (actor, member, expectedActions) => {
    expect(listMemberActions({ ownerId: 'anna' }, MEMBERS[actor], MEMBERS[member])).toEqual(expectedActions);
});
