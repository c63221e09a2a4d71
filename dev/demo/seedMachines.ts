import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { Machine } from '@api/schema';

import type { DemoFarm } from './demoPeople';

export const DEMO_MACHINES = {
    combine: { name: 'Combine', kind: 'combine', colour: '#F0C35A' },
    firstTractor: { name: 'Tractor 1', kind: 'tractor', colour: '#8DBBFA' },
    secondTractor: { name: 'Tractor 2', kind: 'tractor', colour: '#62CF8F' },
    trailer: { name: 'Grain trailer', kind: 'trailer', colour: '#FFA266' },
    archivedSprayer: { name: 'Old sprayer', kind: 'sprayer', colour: '#C4A8FA' },
} as const;

export type DemoMachine = keyof typeof DEMO_MACHINES;

export async function seedMachines({ anna, farm }: DemoFarm): Promise<void> {
    for (const fields of Object.values(DEMO_MACHINES)) {
        const id = randomUUID();
        const { updatedAt } = await readResponse(
            anna.api.POST('/farms/{farmId}/machines', {
                params: { path: { farmId: farm.id } },
                body: { id, ...fields },
            }),
        );
        if (fields !== DEMO_MACHINES.archivedSprayer) continue;
        await readResponse(
            anna.api.PATCH('/machines/{id}', { params: { path: { id } }, body: { archived: true, updatedAt } }),
        );
    }
}

/** Returns the demo machine or, if it was renamed or archived, another of its kind. */
export async function findDemoMachine({ anna, farm }: DemoFarm, key: DemoMachine): Promise<Machine | undefined> {
    const params = { path: { farmId: farm.id } };
    const { items } = await readResponse(anna.api.GET('/farms/{farmId}/machines', { params }));
    const machines = items.filter((machine) => !machine.archived);
    const { name, kind } = DEMO_MACHINES[key];
    return machines.find((machine) => machine.name === name) ?? machines.find((machine) => machine.kind === kind);
}
