import { readResponse } from '@api/httpClient';

import demoData from './assets/farm.json';
import type { DemoFarm } from './demoPeople';

export const SIMULATION_STEP_MS = 3000;

export interface TeamSimulation {
    /** Moves the teammates on by SIMULATION_STEP_MS. */
    advanceStep(): Promise<void>;
}

/** Turns the workers' sharing on and puts them on the map. */
export async function startTeamSimulation({ tom, maria, jonas, lena }: DemoFarm): Promise<TeamSimulation> {
    const workers = [
        { apiUser: tom, position: demoData.positions['Tom Keller'], ageMinutes: 0, speedMps: 1.7 },
        { apiUser: maria, position: demoData.positions['Maria Silva'], ageMinutes: 0, speedMps: 4 },
        { apiUser: jonas, position: demoData.positions['Jonas Weber'], ageMinutes: 2, speedMps: 0 },
        { apiUser: lena, position: demoData.positions['Lena Novak'], ageMinutes: 24, speedMps: 0 },
    ];

    async function advanceStep(): Promise<void> {
        for (const { apiUser, position, ageMinutes, speedMps } of workers) {
            const [lat = 0, lng = 0] = position;
            const recordedAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
            await readResponse(
                apiUser.api.POST('/locations', { body: { lat, lng, accuracyM: 4, speedMps, recordedAt } }),
            );
        }
    }

    for (const { apiUser } of workers)
        await readResponse(apiUser.api.PUT('/me/sharing', { body: { sharingOn: true } }));
    await advanceStep();
    return { advanceStep };
}
