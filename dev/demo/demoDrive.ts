import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { TrackSession } from '@api/schema';
import type { Coordinates } from '@util/geo';

import type { ApiUser } from '../apiUser';
import { convertToCoordinates, sampleRoute } from '../simulatedRoute';
import demoData from './assets/farm.json';

export const SIMULATION_STEP_MS = 3000;

const MAX_BATCH_SIZE = 1000;

/** Travel along a route at a constant speed, there and back without end. */
export interface DemoDrive {
    speedMps: number;
    /** The number of simulation steps from one end of the route to the other. */
    stepCount: number;
    getPosition(step: number): Coordinates;
}

function createDrive(route: number[][], speedMps: number): DemoDrive {
    const positions = sampleRoute(route.map(convertToCoordinates), (speedMps * SIMULATION_STEP_MS) / 1000);
    const roundTrip = [...positions, ...positions.slice(1, -1).reverse()];
    return {
        speedMps,
        stepCount: positions.length - 1,
        getPosition: (step) => roundTrip[step % roundTrip.length] as Coordinates,
    };
}

export const DEMO_DRIVES = {
    harvest: createDrive(demoData.routes.harvest, 1.7),
    tillage: createDrive(demoData.routes.tillage, 2.1),
    haulage: createDrive(demoData.routes.haulage, 4),
};

/** Lists the farm's sessions that overlap interval. */
export async function listSessions(
    { api }: ApiUser,
    farmId: string,
    interval: { from: string; to?: string },
): Promise<TrackSession[]> {
    const params = { path: { farmId }, query: interval };
    return (await readResponse(api.GET('/farms/{farmId}/track-sessions', { params }))).items;
}

export function createSession({ api }: ApiUser, machineId: string, start: Date, end?: Date): Promise<TrackSession> {
    const body = { id: randomUUID(), machineId, startedAt: start.toISOString(), endedAt: end?.toISOString() };
    return readResponse(api.POST('/track-sessions', { body }));
}

export function stopSession({ api }: ApiUser, id: string, end: Date): Promise<TrackSession> {
    const body = { endedAt: end.toISOString() };
    return readResponse(api.POST('/track-sessions/{id}/stop', { params: { path: { id } }, body }));
}

/** Uploads one point per step from firstStep up to and including lastStep, and returns the updated session. */
export async function uploadSteps(
    { api }: ApiUser,
    session: TrackSession,
    { drive, firstStep, lastStep }: { drive: DemoDrive; firstStep: number; lastStep: number },
): Promise<TrackSession> {
    const params = { path: { id: session.id } };
    let updatedSession = session;
    for (let batchStart = firstStep; batchStart <= lastStep; batchStart += MAX_BATCH_SIZE) {
        const points = Array.from({ length: Math.min(MAX_BATCH_SIZE, lastStep - batchStart + 1) }, (_, offset) => {
            const seq = batchStart + offset;
            const recordedAt = new Date(Date.parse(session.startedAt) + seq * SIMULATION_STEP_MS).toISOString();
            return { seq, recordedAt, ...drive.getPosition(seq) };
        });
        updatedSession = await readResponse(api.POST('/track-sessions/{id}/points', { params, body: { points } }));
    }
    return updatedSession;
}
