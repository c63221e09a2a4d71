import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';

import { readResponse } from '@api/httpClient';

import { addTaskComment, createTask, setTaskStatus } from '../tasks';
import type { DemoFarm } from './demoPeople';
import { DEMO_TASKS, type DemoTask } from './demoTasks';
import { uploadDemoPhoto } from './uploadDemoPhoto';

export async function seedTasks(demoFarm: DemoFarm): Promise<void> {
    const { api } = demoFarm.anna;
    const [placemarks, machines] = await Promise.all([
        readResponse(api.GET('/placemarks')),
        readResponse(api.GET('/farms/{farmId}/machines', { params: { path: { farmId: demoFarm.farm.id } } })),
    ]);
    const idsByName = new Map([...placemarks.items, ...machines.items].map(({ name, id }) => [name, id]));
    await Promise.all(DEMO_TASKS.map((task) => seedTask(demoFarm, task, idsByName)));
}

async function seedTask(demoFarm: DemoFarm, task: DemoTask, idsByName: Map<string, string>): Promise<void> {
    const assignee = demoFarm[task.assignee];
    const { id } = await createTask(demoFarm[task.creator ?? 'anna'], demoFarm.farm.id, assignee, {
        title: task.title,
        notes: task.notes,
        dueAt: task.dueInHours === undefined ? null : getDueTimestamp(task.dueInHours),
        placemarkId: task.placemarkName && idsByName.get(task.placemarkName),
        machineId: task.machineName && idsByName.get(task.machineName),
        updatedAt: getPastTimestamp(task.ageHours),
    });
    for (const event of task.events ?? []) {
        const actor = demoFarm[event.actor];
        const at = getPastTimestamp(event.ageHours);
        if ('status' in event) await setTaskStatus(actor, id, event.status, at);
        else await addTaskComment(actor, id, event.comment, at);
    }
    if (task.photo) await uploadDemoPhoto(assignee, task.photo, { ownerType: 'task', ownerId: id });
}

function getPastTimestamp(ageHours: number): string {
    return subHours(Date.now(), ageHours).toISOString();
}

function getDueTimestamp(dueInHours: number): string {
    return roundToNearestMinutes(addHours(Date.now(), dueInHours), { nearestTo: 30 }).toISOString();
}
