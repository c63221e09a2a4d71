import { subMinutes } from 'date-fns/subMinutes';

import { hasErrorCode } from '@api/errors';
import { readResponse } from '@api/httpClient';
import type { Coordinates } from '@util/geo';

import type { ApiUser } from '../apiUser';
import { convertToCoordinates } from '../simulatedRoute';
import demoData from './assets/farm.json';
import { DEMO_DRIVES } from './demoDrive';
import type { DemoFarm } from './demoPeople';
import { seedFinishedTracks } from './seedFinishedTracks';
import { createSimulatedDriver, type DriverPlan } from './simulatedDriver';

export { SIMULATION_STEP_MS } from './demoDrive';

export interface TeamSimulation {
    /** Moves the teammates on by at least SIMULATION_STEP_MS. */
    advanceStep(): Promise<void>;
}

interface SimulatedWorker {
    apiUser: ApiUser;
    speedMps: number;
    fixAgeMinutes: number;
    advancePosition(): Promise<Coordinates>;
}

const DRIVER_PLANS: DriverPlan[] = [
    { person: 'tom', machineKey: 'combine', drive: DEMO_DRIVES.harvest, initialDistanceM: 4200 },
    { person: 'maria', machineKey: 'firstTractor', drive: DEMO_DRIVES.haulage, initialDistanceM: 3900 },
];

function createDrivingWorker(demoFarm: DemoFarm, plan: DriverPlan): SimulatedWorker {
    const { advancePosition } = createSimulatedDriver(demoFarm, plan);
    return { apiUser: demoFarm[plan.person], speedMps: plan.drive.speedMps, fixAgeMinutes: 0, advancePosition };
}

function createStationaryWorker(apiUser: ApiUser, position: number[], fixAgeMinutes: number): SimulatedWorker {
    return { apiUser, speedMps: 0, fixAgeMinutes, advancePosition: async () => convertToCoordinates(position) };
}

/** The demo's user can remove a worker from the farm, or sign in as one and take over the sharing. */
function ignoreLostAccess(error: unknown): void {
    if (!hasErrorCode(error, 'forbidden', 'not_found', 'sharing_off', 'unauthorized')) throw error;
}

async function advanceWorker({ apiUser, speedMps, fixAgeMinutes, advancePosition }: SimulatedWorker): Promise<void> {
    const position = await advancePosition();
    const recordedAt = subMinutes(new Date(), fixAgeMinutes).toISOString();
    await readResponse(apiUser.api.POST('/locations', { body: { ...position, accuracyM: 4, speedMps, recordedAt } }));
}

/** Turns the workers' sharing on and puts them on the map, Tom and Maria in machine sessions. */
export async function startTeamSimulation(demoFarm: DemoFarm): Promise<TeamSimulation> {
    const workers = [
        ...DRIVER_PLANS.map((plan) => createDrivingWorker(demoFarm, plan)),
        createStationaryWorker(demoFarm.jonas, demoData.positions['Jonas Weber'], 2),
        createStationaryWorker(demoFarm.lena, demoData.positions['Lena Novak'], 24),
    ];

    async function advanceStep(): Promise<void> {
        await Promise.all(workers.map((worker) => advanceWorker(worker).catch(ignoreLostAccess)));
    }

    for (const { apiUser } of workers) {
        await readResponse(apiUser.api.PUT('/me/sharing', { body: { sharingOn: true } })).catch(ignoreLostAccess);
    }
    await advanceStep();
    await seedFinishedTracks(demoFarm).catch(ignoreLostAccess);
    return { advanceStep };
}
