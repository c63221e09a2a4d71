import type { Me, Task, TaskStatus } from '@api/schema';

export type StatusAction = 'start' | 'markDone' | 'cancel' | 'reopen';
export type TaskAction = StatusAction | 'read' | 'comment' | 'addPhoto' | 'edit';

export const TARGET_STATUSES: Record<StatusAction, TaskStatus> = {
    start: 'inProgress',
    markDone: 'done',
    cancel: 'cancelled',
    reopen: 'open',
};

const STATUS_ACTIONS: Record<TaskStatus, StatusAction[]> = {
    open: ['start', 'markDone', 'cancel'],
    inProgress: ['markDone', 'cancel'],
    done: ['reopen'],
    cancelled: [],
};

const MANAGER_ACTIONS: TaskAction[] = ['edit', 'cancel', 'reopen'];

export function isFinishedStatus(status: TaskStatus): boolean {
    return status === 'done' || status === 'cancelled';
}

export function isUnfinishedTaskOf(task: Task, userId: string | null): boolean {
    return task.assigneeId === userId && !isFinishedStatus(task.status);
}

export function isOverdue(task: Task, nowMs: number): boolean {
    return task.dueAt !== null && !isFinishedStatus(task.status) && Date.parse(task.dueAt) < nowMs;
}

export function isValidTransition(from: TaskStatus, to: TaskStatus): boolean {
    return STATUS_ACTIONS[from].some((action) => TARGET_STATUSES[action] === to);
}

/** Returns what the server lets this user do with the task. testdata/task_permissions.json keeps both in agreement. */
export function getAllowedActions(task: Task, { user, membership }: Me): TaskAction[] {
    const actions: TaskAction[] = ['read', 'comment', 'addPhoto', 'edit', ...STATUS_ACTIONS[task.status]];
    const isManager = membership?.farmId === task.farmId && (membership.role === 'admin' || task.creatorId === user.id);
    if (isManager) return actions;
    return task.assignee?.userId === user.id ? actions.filter((action) => !MANAGER_ACTIONS.includes(action)) : [];
}
