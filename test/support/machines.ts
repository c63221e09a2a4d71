import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { Farm } from '@api/schema';
import type { ApiUser } from '@dev/apiUser';

import { createTeam } from './accounts';

export function createMachine({ api }: ApiUser, farm: Farm, name: string) {
    const body = { id: randomUUID(), name, kind: 'tractor', colour: '#8DBBFA' } as const;
    return readResponse(api.POST('/farms/{farmId}/machines', { params: { path: { farmId: farm.id } }, body }));
}

/** Creates the team of createTeam with the machine "Tractor 1". */
export async function createTeamWithTractor() {
    const team = await createTeam();
    return { ...team, tractor: await createMachine(team.anna, team.farm, 'Tractor 1') };
}

export function fetchSession({ api }: ApiUser, id: string) {
    return readResponse(api.GET('/track-sessions/{id}', { params: { path: { id } } }));
}
