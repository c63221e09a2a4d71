import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { createSession } from '@dev/demo/demoDrive';
import { getRecording, startSharingPhone } from '@test/support/driving';
import { createTeamWithTractor, fetchSession } from '@test/support/machines';
import { type Phone, reconnectPhone, recordNotices } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

const COMBINE = { name: 'Combine', kind: 'combine', colour: '#F0C35A' } as const;

function getMachines({ machines }: Phone) {
    return machines.store.getState().machines;
}

async function startOfflineAdmin() {
    const team = await createTeamWithTractor();
    const phone = await startSharingPhone(team.anna);
    phone.platform.network.setOnline(false);
    return { ...team, phone, notices: recordNotices(phone) };
}

function renameMachine({ api }: ApiUser, id: string, name: string) {
    const body = { name, updatedAt: new Date().toISOString() };
    return readResponse(api.PATCH('/machines/{id}', { params: { path: { id } }, body }));
}

test('a machine that is added offline is pending until the connection returns', async () => {
    const { phone } = await startOfflineAdmin();
    const id = await phone.machines.createMachine(COMBINE);
    expect(getMachines(phone)[0]).toMatchObject({ ...COMBINE, deliveryState: 'pending' });

    await reconnectPhone(phone);

    expect(getMachines(phone)[0]).toBe(phone.machines.collection.store.getState().recordsById[id]);
});

test('a machine that is added offline can be driven at once', async () => {
    const { anna, phone } = await startOfflineAdmin();
    const machineId = await phone.machines.createMachine(COMBINE);
    await phone.recording.startRecording(machineId);

    await reconnectPhone(phone);

    expect(await fetchSession(anna, getRecording(phone)!.session.id)).toMatchObject({ machineId, state: 'active' });
});

test('an edit that changes nothing is not queued', async () => {
    const { phone, tractor } = await startOfflineAdmin();

    await phone.machines.editMachine(tractor, { name: tractor.name });

    expect(phone.outbox.store.getState().items).toEqual([]);
});

test('an offline edit loses to a later one, with a notice', async () => {
    const { anna, phone, tractor, notices } = await startOfflineAdmin();
    await phone.machines.editMachine(tractor, { name: 'Earlier' });
    const editTimeMs = phone.clock.getNowMs();
    await waitUntil(() => expect(Date.now()).toBeGreaterThan(editTimeMs));
    await renameMachine(anna, tractor.id, 'Later');

    await reconnectPhone(phone);

    expect(getMachines(phone)).toMatchObject([{ name: 'Later' }]);
    expect(notices).toMatchObject([{ text: expect.stringContaining('Their change') }]);
});

test('an offline edit replaces an earlier one, with a notice', async () => {
    const { anna, phone, tractor, notices } = await startOfflineAdmin();
    await renameMachine(anna, tractor.id, 'Earlier');
    await phone.machines.editMachine(tractor, { name: 'Later' });

    await reconnectPhone(phone);

    expect(getMachines(phone)).toMatchObject([{ name: 'Later' }]);
    expect(notices).toMatchObject([{ text: expect.stringContaining('Your edit') }]);
});

test('a machine that was started meanwhile is not archived, and is marked as failed', async () => {
    const { tom, phone, tractor } = await startOfflineAdmin();
    await phone.machines.editMachine(tractor, { archived: true });
    await createSession(tom, tractor.id, new Date());

    await reconnectPhone(phone);

    expect(getMachines(phone)).toMatchObject([{ archived: false, deliveryState: 'failed' }]);
});

test("an edit is saved although the phone's clock was set back while offline", async () => {
    const { phone, tractor } = await startOfflineAdmin();
    jest.spyOn(phone.clock, 'getNowMs').mockReturnValueOnce(Date.parse(tractor.updatedAt) - 60_000);
    await phone.machines.editMachine(tractor, { name: 'Big Blue' });

    await reconnectPhone(phone);

    expect(getMachines(phone)).toMatchObject([{ name: 'Big Blue' }]);
});

test('a late reply does not replace a newer version of the machine', async () => {
    const { anna, phone, tractor } = await startOfflineAdmin();
    await renameMachine(anna, tractor.id, 'Big Blue');
    await reconnectPhone(phone);

    phone.machines.collection.putRecord(tractor);

    expect(getMachines(phone)).toMatchObject([{ name: 'Big Blue' }]);
});
