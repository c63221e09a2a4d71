import { createPlacemark } from '@dev/placemarks';
import { createTask } from '@dev/tasks';

import { createReading } from '../fakes/location';
import { createTeam } from './accounts';
import { createMachine } from './machines';
import { startPhone } from './phone';

/** Starts the phone of Tom, who is driving and has the farm's records cached. farmTexts identify those records. */
export async function startWorkingPhone() {
    const team = await createTeam();
    const { anna, tom, farm } = team;
    const machine = await createMachine(anna, farm, 'Tractor 1');
    const task = await createTask(anna, farm.id, tom);
    const placemark = await createPlacemark(anna, farm.id);

    const phone = await startPhone(tom);
    await phone.location.enableSharing();
    await phone.recording.startRecording(machine.id);
    await phone.platform.location.emitReadings([createReading()]);
    await phone.outbox.sendDueItems();
    await phone.cache.flushChanges();
    return { ...team, phone, farmTexts: [farm.id, anna.user.id, machine.name, task.title, placemark.name] };
}
