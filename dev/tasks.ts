import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { Task, TaskCreation, TaskEvent, TaskEventCreation, TaskStatus, TaskUpdate } from '@api/schema';

import type { ApiUser } from './apiUser';

/** Creates the task "Change tractor oil", with overrides applied. */
export function createTask(
    creator: ApiUser,
    farmId: string,
    assignee: ApiUser,
    overrides: Partial<TaskCreation> = {},
): Promise<Task> {
    const body = { id: randomUUID(), title: 'Change tractor oil', assigneeId: assignee.user.id, ...overrides };
    return readResponse(creator.api.POST('/farms/{farmId}/tasks', { params: { path: { farmId } }, body }));
}

export function editTask(editor: ApiUser, id: string, changes: Partial<TaskUpdate>): Promise<Task> {
    const body = { updatedAt: new Date().toISOString(), ...changes };
    return readResponse(editor.api.PATCH('/tasks/{id}', { params: { path: { id } }, body }));
}

export function setTaskStatus(actor: ApiUser, id: string, status: TaskStatus, at?: string): Promise<TaskEvent> {
    return postTaskEvent(actor, id, { kind: 'statusChanged', value: status, at });
}

export function addTaskComment(actor: ApiUser, id: string, text: string, at?: string): Promise<TaskEvent> {
    return postTaskEvent(actor, id, { kind: 'comment', value: text, at });
}

function postTaskEvent(actor: ApiUser, id: string, event: Omit<TaskEventCreation, 'id'>): Promise<TaskEvent> {
    const body = { id: randomUUID(), ...event };
    return readResponse(actor.api.POST('/tasks/{id}/events', { params: { path: { id } }, body }));
}
