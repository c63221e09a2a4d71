import { millisecondsInHour } from 'date-fns/constants';

import { hasErrorCode } from '@api/errors';
import type { TrackSession } from '@api/schema';
import type { Coordinates } from '@util/geo';

import { createSession, type DemoDrive, listSessions, SIMULATION_STEP_MS, stopSession, uploadSteps } from './demoDrive';
import type { DemoFarm, DemoPerson } from './demoPeople';
import { type DemoMachine, findDemoMachine } from './seedMachines';

export interface DriverPlan {
    person: DemoPerson;
    machineKey: DemoMachine;
    drive: DemoDrive;
    /** The distance that a new session has already covered when it appears. */
    initialDistanceM: number;
}

export interface SimulatedDriver {
    /** Uploads the points up to now, at least one, and returns the new position. */
    advancePosition(): Promise<Coordinates>;
}

// Below the server's inactivity timeout, so a session that is continued has not been closed automatically.
const MAX_SESSION_AGE_MS = 1.9 * millisecondsInHour;

/**
 * A point depends only on its session's start, so a restarted simulation continues a recent session. Once an admin has
 * ended the session, or if the machine is unavailable, the driver moves on without one.
 */
export function createSimulatedDriver(demoFarm: DemoFarm, plan: DriverPlan): SimulatedDriver {
    const { drive, machineKey, initialDistanceM } = plan;
    const driver = demoFarm[plan.person];
    let session: TrackSession | null = null;
    let nextStep = 0;

    const getTravelTimeMs = (distanceM: number): number => (distanceM / drive.speedMps) * 1000;
    const getAgeMs = ({ startedAt }: TrackSession): number => Date.now() - Date.parse(startedAt);

    function stopAtLastPoint({ id, startedAt, distanceM }: TrackSession): Promise<TrackSession> {
        return stopSession(driver, id, new Date(Date.parse(startedAt) + getTravelTimeMs(distanceM)));
    }

    async function openSession(): Promise<TrackSession | null> {
        const from = new Date(Date.now() - getTravelTimeMs(initialDistanceM)).toISOString();
        const sessions = await listSessions(driver, demoFarm.farm.id, { from });
        let previous = sessions.filter(({ driverId }) => driverId === driver.user.id).at(-1);
        if (previous?.state === 'active') {
            if (getAgeMs(previous) < MAX_SESSION_AGE_MS) return previous;
            previous = await stopAtLastPoint(previous);
        }
        const machine = await findDemoMachine(demoFarm, machineKey);
        if (!machine) return null;
        const start = new Date(Math.max(Date.parse(from), Date.parse(previous?.endedAt ?? from)));
        return createSession(driver, machine.id, start).catch((error: unknown) =>
            hasErrorCode(error, 'machine_in_use') ? null : Promise.reject(error),
        );
    }

    return {
        async advancePosition() {
            if (nextStep === 0 || (session && getAgeMs(session) >= MAX_SESSION_AGE_MS)) {
                session = await openSession();
                nextStep = 0;
            }
            const lastStep = Math.max(nextStep, session ? Math.floor(getAgeMs(session) / SIMULATION_STEP_MS) : 0);
            if (session?.state === 'active') {
                session = await uploadSteps(driver, session, { drive, firstStep: nextStep, lastStep });
            }
            nextStep = lastStep + 1;
            return drive.getPosition(lastStep);
        },
    };
}
