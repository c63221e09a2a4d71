import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import { createPlacemark } from '@dev/placemarks';

import { createReading } from '../fakes/location';
import { createTeam } from './accounts';
import { startPhone } from './phone';

/** Starts the phone of Tom, who is driving and has the farm's records cached. farmTexts identify those records. */
export async function startWorkingPhone() {
    const team = await createTeam();
    const { anna, tom, farm } = team;
    const params = { path: { farmId: farm.id } };
    const machine = { id: randomUUID(), name: 'Tractor 1', kind: 'tractor', colour: '#F0C35A' } as const;
    const task = { id: randomUUID(), title: 'Change tractor oil', assigneeId: tom.user.id };
    await readResponse(anna.api.POST('/farms/{farmId}/machines', { params, body: machine }));
    await readResponse(anna.api.POST('/farms/{farmId}/tasks', { params, body: task }));
    const placemark = await createPlacemark(anna, farm.id);

    const phone = await startPhone(tom);
    await phone.location.enableSharing();
    await phone.recording.startRecording(machine.id);
    await phone.platform.location.emitReadings([createReading()]);
    await phone.outbox.sendDueItems();
    await phone.cache.flushChanges();
    return { ...team, phone, farmTexts: [farm.id, anna.user.id, machine.name, task.title, placemark.name] };
}
