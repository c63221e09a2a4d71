import { max } from 'date-fns/max';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';

import { getDayInterval } from '@services/tracks/trackFilter';

import { createSession, DEMO_DRIVES, type DemoDrive, listSessions, SIMULATION_STEP_MS, uploadSteps } from './demoDrive';
import type { DemoFarm, DemoPerson } from './demoPeople';
import { type DemoMachine, findDemoMachine } from './seedMachines';

interface FinishedTrack {
    person: DemoPerson;
    machineKey: DemoMachine;
    drive: DemoDrive;
    /** How often the route is driven, alternating in direction. */
    tripCount: number;
    end: Date;
}

function listFinishedTracks(): FinishedTrack[] {
    const { harvest, haulage, tillage } = DEMO_DRIVES;
    const getTimeToday = (minutesAgo: number): Date => max([subMinutes(new Date(), minutesAgo), startOfToday()]);
    const getTimeYesterday = (hour: number): Date => setHours(startOfYesterday(), hour);
    return [
        { person: 'tom', machineKey: 'combine', drive: harvest, tripCount: 1, end: getTimeYesterday(17) },
        { person: 'maria', machineKey: 'firstTractor', drive: haulage, tripCount: 5, end: getTimeYesterday(18) },
        { person: 'lena', machineKey: 'firstTractor', drive: haulage, tripCount: 3, end: getTimeToday(95) },
        { person: 'jonas', machineKey: 'secondTractor', drive: tillage, tripCount: 1, end: getTimeToday(40) },
    ];
}

/** Adds the finished tracks of today and yesterday that are missing, so it also serves a database from another day. */
export async function seedFinishedTracks(demoFarm: DemoFarm): Promise<void> {
    for (const { person, machineKey, drive, tripCount, end } of listFinishedTracks()) {
        const driver = demoFarm[person];
        const machine = await findDemoMachine(demoFarm, machineKey);
        const sessions = await listSessions(driver, demoFarm.farm.id, getDayInterval(end.getTime()));
        if (!machine || sessions.some(({ driverId }) => driverId === driver.user.id)) continue;

        const lastStep = drive.stepCount * tripCount;
        const start = subMilliseconds(end, lastStep * SIMULATION_STEP_MS);
        await uploadSteps(driver, await createSession(driver, machine.id, start, end), {
            drive,
            firstStep: 0,
            lastStep,
        });
    }
}
