import type { Task, TaskEventCreation } from '@api/schema';

import type { OutboxItem } from '../outbox/outboxItem';

/** What the editor sets. assignee is not sent; it is shown until the server confirms the change. */
export type TaskFields = Pick<
    Task,
    'title' | 'notes' | 'assigneeId' | 'assignee' | 'dueAt' | 'placemarkId' | 'machineId'
>;

export interface CreationChange {
    type: 'create';
    task: Task;
}

export interface EditChange {
    type: 'edit';
    task: Pick<Task, 'id' | 'title'>;
    changedFields: Partial<TaskFields>;
    updatedAt: string;
    baseUpdatedAt: string;
}

export interface EventChange {
    type: 'event';
    task: Pick<Task, 'id' | 'title'>;
    event: Required<TaskEventCreation>;
}

/** The payload of a task's outbox item. This is the stored format. */
export type TaskChange = CreationChange | EditChange | EventChange;

export const TASK_CHANGE_ENTITY = 'task.change';

export function isTaskChangeItem(item: OutboxItem): item is OutboxItem<TaskChange> {
    return item.entity === TASK_CHANGE_ENTITY;
}

export function listTaskChangeItems(items: OutboxItem[], taskId: string): OutboxItem<TaskChange>[] {
    return items.filter(isTaskChangeItem).filter((item) => item.recordId === taskId);
}
