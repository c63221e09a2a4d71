import type { Task } from '@api/schema';

/** Returns an open task that Anna has assigned to Tom, with overrides applied. */
export function buildTask(overrides: Partial<Task> = {}): Task {
    return {
        id: 'oil',
        farmId: 'farm',
        farmName: 'North Field',
        creatorId: 'anna',
        creator: { userId: 'anna', displayName: 'Anna Berg', colour: '#1F6FD0' },
        assigneeId: 'tom',
        assignee: { userId: 'tom', displayName: 'Tom Keller', colour: '#C2410C' },
        title: 'Change tractor oil',
        notes: '',
        dueAt: null,
        placemarkId: null,
        machineId: null,
        machineName: null,
        status: 'open',
        commentCount: 0,
        version: 1,
        createdAt: '2026-08-10T08:00:00Z',
        updatedAt: '2026-08-10T08:00:00Z',
        finishedAt: null,
        ...overrides,
    };
}
