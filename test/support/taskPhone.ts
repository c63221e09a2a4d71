import { subHours } from 'date-fns/subHours';

import { readResponse } from '@api/httpClient';
import type { TaskCreation } from '@api/schema';
import type { ApiUser } from '@dev/apiUser';
import { createTask } from '@dev/tasks';
import type { TaskFields } from '@services/tasks/taskChange';
import { EMPTY_TIMELINE, listStoredEntries } from '@services/tasks/timelineCache';

import { createTeam } from './accounts';
import { type Phone } from './phone';

/** Creates a team with a task that Maria assigned to Tom an hour ago. */
export async function createTeamWithTask(overrides: Partial<TaskCreation> = {}) {
    const team = await createTeam();
    const updatedAt = subHours(Date.now(), 1).toISOString();
    return { ...team, task: await createTask(team.maria, team.farm.id, team.tom, { updatedAt, ...overrides }) };
}

export function buildTaskFields({ user }: ApiUser, overrides: Partial<TaskFields> = {}): TaskFields {
    return {
        title: 'Change tractor oil',
        notes: '',
        assigneeId: user.id,
        assignee: { userId: user.id, displayName: user.displayName, colour: user.colour },
        dueAt: null,
        placemarkId: null,
        machineId: null,
        ...overrides,
    };
}

export function getLocalTask(phone: Phone, taskId: string) {
    return phone.tasks.store.getState().tasksById[taskId]!;
}

function formatHistory(events: { kind: string; value: string }[]) {
    return events.map(({ kind, value }) => `${kind}:${value}`);
}

/** Returns each entry of the phone's cached timeline as "kind:value". */
export function getCachedHistory(phone: Phone, taskId: string) {
    const timeline = phone.tasks.timelines.store.getState().timelinesByTaskId[taskId];
    return formatHistory(listStoredEntries(timeline ?? EMPTY_TIMELINE));
}

/** Returns each event on the server as "kind:value". */
export async function fetchHistory({ api }: ApiUser, id: string) {
    return formatHistory((await readResponse(api.GET('/tasks/{id}/events', { params: { path: { id } } }))).items);
}

export function fetchTask({ api }: ApiUser, id: string) {
    return readResponse(api.GET('/tasks/{id}', { params: { path: { id } } }));
}
