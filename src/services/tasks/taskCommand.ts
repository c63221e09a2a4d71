import { hasErrorCode } from '@api/errors';
import { readResponse } from '@api/httpClient';
import type { Task } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { Command } from '../outbox/command';
import type { CachedCollection } from '../sync/cachedCollection';
import {
    type CreationChange,
    type EditChange,
    type EventChange,
    listTaskChangeItems,
    TASK_CHANGE_ENTITY,
    type TaskChange,
} from './taskChange';
import { describeChange, joinTypedText, STATUS_LABELS } from './taskTexts';
import type { TaskTimelines } from './taskTimelines';
import { buildChangeEntries } from './timelineEntries';

export function defineTaskCommand(
    dependencies: CoreServices & { notifications: NotificationService },
    collection: CachedCollection<Task>,
    timelines: TaskTimelines,
): Command<TaskChange> {
    const { api, notifications, outbox, profile } = dependencies;

    /** Applies queued reassignments, so that choosing another assignee repairs a create that was refused. */
    function getLatestAssigneeId(task: Task): string {
        const assigneeIds = listTaskChangeItems(outbox.store.getState().items, task.id).flatMap(({ payload }) =>
            payload.type === 'edit' ? (payload.changedFields.assigneeId ?? []) : [],
        );
        return assigneeIds.at(-1) ?? task.assigneeId;
    }

    async function sendCreation({ task }: CreationChange): Promise<void> {
        const { id, farmId, title, notes, dueAt, placemarkId, machineId, updatedAt } = task;
        const assigneeId = getLatestAssigneeId(task);
        const body = { id, title, notes, assigneeId, dueAt, placemarkId, machineId, updatedAt };
        const params = { path: { farmId } };
        collection.putRecord(await readResponse(api.POST('/farms/{farmId}/tasks', { params, body })));
    }

    async function sendEdit({ task: { id }, changedFields, updatedAt, baseUpdatedAt }: EditChange): Promise<void> {
        const { assignee, ...fields } = changedFields;
        const { overwroteChange, ...task } = await readResponse(
            api.PATCH('/tasks/{id}', { params: { path: { id } }, body: { ...fields, updatedAt, baseUpdatedAt } }),
        );
        collection.putRecord(task);
        if (overwroteChange) await notifications.reportOverwrite({ name: task.title, data: { taskId: id } });
    }

    async function sendEvent({ task: { id }, event }: EventChange): Promise<void> {
        const { task } = await readResponse(api.POST('/tasks/{id}/events', { params: { path: { id } }, body: event }));
        if (task) collection.putRecord(task);
    }

    function sendChange(change: TaskChange): Promise<void> {
        if (change.type === 'create') return sendCreation(change);
        return change.type === 'edit' ? sendEdit(change) : sendEvent(change);
    }

    async function acceptServerVersion(change: TaskChange): Promise<void> {
        const task = await readResponse(api.GET('/tasks/{id}', { params: { path: { id: change.task.id } } }));
        collection.putRecord(task);
        const subject = { name: task.title, data: { taskId: task.id } };
        await (change.type === 'edit'
            ? notifications.reportRejectedEdit(subject, joinTypedText(change.changedFields))
            : notifications.reportRejectedStatus(subject, STATUS_LABELS[task.status].toLowerCase()));
    }

    return outbox.defineCommand<TaskChange>({
        entity: TASK_CHANGE_ENTITY,
        queue: 'commands',
        describePayload: describeChange,
        errorTexts: {
            validation_failed: 'The assignee is no longer with this farm',
            not_found: 'This task is no longer available to you',
        },
        async sendPayload(change) {
            try {
                await sendChange(change);
                timelines.addSentEntries(change.task.id, buildChangeEntries(change, profile.getUserId() ?? ''));
            } catch (error) {
                // A change that lost to someone else's is settled: it leaves the outbox and blocks no later comment.
                if (!hasErrorCode(error, 'edit_conflict', 'invalid_transition')) throw error;
                await acceptServerVersion(change);
            }
        },
    });
}
