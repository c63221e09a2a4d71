import type { Me, Role, TaskStatus } from '@api/schema';
import { buildTask } from '@test/support/tasks';

import permissionRows from '../../../testdata/task_permissions.json';
import { getAllowedActions } from './taskRules';

function buildMe(userId: string, membership: { farmId: string; role: Role } | null) {
    return { user: { id: userId }, membership } as Me;
}

const MEMBERSHIP = { farmId: 'farm', role: 'member' } as const;
const OTHER_FARM_MEMBERSHIP = { farmId: 'otherFarm', role: 'admin' } as const;

const USERS_BY_ROLE: Record<string, Me> = {
    admin: buildMe('anna', { farmId: 'farm', role: 'admin' }),
    creator: buildMe('maria', MEMBERSHIP),
    assignee: buildMe('tom', MEMBERSHIP),
    friendAssignee: buildMe('tom', OTHER_FARM_MEMBERSHIP),
    formerAssignee: buildMe('tom', null),
    otherMember: buildMe('lena', MEMBERSHIP),
    otherFriend: buildMe('dana', null),
    outsider: buildMe('olaf', OTHER_FARM_MEMBERSHIP),
};

test.each(permissionRows)(
    '$role is offered what the server allows in status $status',
    ({ role, status, actionsByOutcome }) => {
        const task = buildTask({
            creatorId: 'maria',
            status: status as TaskStatus,
            ...(role === 'formerAssignee' && { assignee: null }),
        });

        expect(getAllowedActions(task, USERS_BY_ROLE[role]!)).toEqual(actionsByOutcome.allowed ?? []);
    },
);
