import type { Task, TaskStatus } from '@api/schema';

import { type DeliveryState, getDeliveryStates } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import { type EventChange, isTaskChangeItem, type TaskChange } from './taskChange';
import { isFinishedStatus, isValidTransition } from './taskRules';

/** A task as the user sees it: the server's version with the user's unsent changes applied. */
export interface LocalTask extends Task {
    deliveryState?: DeliveryState;
}

export type TasksById = Record<string, LocalTask>;

/** Tasks without an item keep their identity. */
export function applyPendingChanges(storedTasksById: Record<string, Task>, items: OutboxItem[]): TasksById {
    const tasksById: TasksById = { ...storedTasksById };
    for (const item of items.filter(isTaskChangeItem)) {
        const task = applyChange(tasksById[item.recordId], item);
        if (task) tasksById[task.id] = task;
    }
    for (const [recordId, deliveryState] of getDeliveryStates(items)) {
        const task = tasksById[recordId];
        if (task) tasksById[recordId] = { ...task, deliveryState };
    }
    return tasksById;
}

function applyChange(task: Task | undefined, { payload }: OutboxItem<TaskChange>): Task | undefined {
    switch (payload.type) {
        case 'create':
            return task ?? payload.task;
        case 'edit':
            return task && { ...task, ...payload.changedFields, updatedAt: payload.updatedAt };
        case 'event':
            return task && applyEvent(task, payload);
    }
}

/** Keeps updatedAt: as the base of a later edit it must not hide changes of others that the user has not seen. */
function applyEvent(task: Task, { event }: EventChange): Task {
    const status = event.value as TaskStatus;
    if (event.kind !== 'statusChanged' || !isValidTransition(task.status, status)) return task;
    return { ...task, status, finishedAt: isFinishedStatus(status) ? event.at : null };
}
