import type { Farm, Member } from '@api/schema';

export type MemberAction = 'promote' | 'demote' | 'transferOwnership' | 'remove';

type RoleHolder = Pick<Member, 'userId' | 'role'>;

/** Returns what the server lets actor do to another member. */
export function listMemberActions(
    { ownerId }: Pick<Farm, 'ownerId'>,
    actor: RoleHolder | null,
    member: RoleHolder,
): MemberAction[] {
    if (actor?.role !== 'admin' || member.userId === ownerId) return [];
    const roleChange = member.role === 'admin' ? 'demote' : 'promote';
    return actor.userId === ownerId ? [roleChange, 'transferOwnership', 'remove'] : [roleChange, 'remove'];
}
