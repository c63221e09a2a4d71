import type { Task, TaskEventCreation } from '@api/schema';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { Command } from '../outbox/command';
import { getChangeTimestamp, pickChangedFields } from '../outbox/edits';
import { getPerson } from '../session/profileService';
import { listTaskChangeItems, type TaskChange, type TaskFields } from './taskChange';
import { type StatusAction, TARGET_STATUSES } from './taskRules';

/** Each action resolves once its change is stored in the outbox. */
export interface TaskActions {
    /** Creates a task in the user's own farm and resolves to its id. */
    createTask(fields: TaskFields): Promise<string>;
    /** baseTask is the version that the user started from. Only the fields that differ from it are sent. */
    editTask(baseTask: Task, fields: TaskFields): Promise<void>;
    /** Resolves to the id of the outbox item. Discarding it within UNDO_PERIOD_MS undoes "markDone". */
    changeStatus(task: Task, action: StatusAction): Promise<string>;
    addComment(task: Task, text: string): Promise<void>;
    /** The listener receives each task that is created on this phone. */
    addCreationListener(listener: (task: Task) => void): Unsubscribe;
}

export const UNDO_PERIOD_MS = 5000;

function getChangedFields(task: Task, fields: TaskFields): Partial<TaskFields> {
    const { title, notes, dueAt, placemarkId, machineId, assigneeId, assignee } = fields;
    const changedFields = pickChangedFields(task, { title, notes, dueAt, placemarkId, machineId, assigneeId });
    return changedFields.assigneeId ? { ...changedFields, assignee } : changedFields;
}

function getLinkedIds({ placemarkId, machineId }: Partial<TaskFields>): string[] {
    return [placemarkId, machineId].flatMap((id) => id ?? []);
}

export function createTaskActions(
    { clock, outbox, platform, profile }: CoreServices,
    command: Command<TaskChange>,
): TaskActions {
    const creations = createEmitter<Task>();

    function enqueueEvent(
        task: Task,
        kind: TaskEventCreation['kind'],
        value: string,
        holdMs?: number,
    ): Promise<string> {
        const { id, title } = task;
        const event = { id: platform.device.generateId(), kind, value, at: getChangeTimestamp(clock, task) };
        return command.enqueueItem({ type: 'event', task: { id, title }, event }, { recordId: id, holdMs });
    }

    function retryRefusedCreation(taskId: string): void {
        const [firstItem] = listTaskChangeItems(outbox.store.getState().items, taskId);
        if (firstItem?.payload.type === 'create' && firstItem.failureText !== null) void outbox.retryItem(firstItem.id);
    }

    return {
        addCreationListener: creations.addListener,
        async createTask(fields) {
            const { me } = profile.store.getState();
            if (!me?.farm) throw new Error('createTask requires a signed-in member of a farm');
            const timestamp = clock.getTimestamp();
            const task: Task = {
                ...fields,
                id: platform.device.generateId(),
                farmId: me.farm.id,
                farmName: me.farm.name,
                creatorId: me.user.id,
                creator: getPerson(me.user),
                machineName: null,
                status: 'open',
                commentCount: 0,
                version: 0,
                createdAt: timestamp,
                updatedAt: timestamp,
                finishedAt: null,
            };
            await command.enqueueItem(
                { type: 'create', task },
                { recordId: task.id, referencedIds: getLinkedIds(fields), createsRecord: true },
            );
            await creations.emitEvent(task);
            return task.id;
        },
        async editTask(baseTask, fields) {
            const changedFields = getChangedFields(baseTask, fields);
            if (Object.keys(changedFields).length === 0) return;
            const { id, title, updatedAt: baseUpdatedAt } = baseTask;
            const updatedAt = getChangeTimestamp(clock, baseTask);
            await command.enqueueItem(
                { type: 'edit', task: { id, title }, changedFields, updatedAt, baseUpdatedAt },
                { recordId: id, referencedIds: getLinkedIds(changedFields) },
            );
            retryRefusedCreation(id);
        },
        changeStatus: (task, action) =>
            enqueueEvent(task, 'statusChanged', TARGET_STATUSES[action], action === 'markDone' ? UNDO_PERIOD_MS : 0),
        async addComment(task, text) {
            await enqueueEvent(task, 'comment', text);
        },
    };
}
