import { createReading } from '@test/fakes/location';
import { createTeam } from '@test/support/accounts';
import { removeMember } from '@test/support/membership';
import { killApp, type Phone, reconnectPhone, restartApp, startPhone } from '@test/support/phone';
import { findStoredKeys } from '@test/support/storedData';
import { enqueueChange } from '@test/support/unsentChange';
import { waitUntil } from '@test/support/waitUntil';
import { startWorkingPhone } from '@test/support/workingPhone';

function waitForDeparture(phone: Phone) {
    return waitUntil(() => expect(phone.profile.getFarmId()).toBeNull());
}

/** Returns the phone of a member who was removed while offline with one unsent change, and is online again. */
async function startRemovedPhone() {
    const { anna, tom, farm } = await createTeam();
    const phone = await startPhone(tom);
    phone.platform.network.setOnline(false);
    await enqueueChange(phone);
    await removeMember(anna, farm.id, tom);
    await reconnectPhone(phone);
    return phone;
}

test('a member who is removed while driving stops tracking', async () => {
    const { anna, tom, farm, phone } = await startWorkingPhone();

    await removeMember(anna, farm.id, tom);
    await waitForDeparture(phone);

    expect(phone.platform.location.store.getState().trackingMode).toBeNull();
});

test("a removed member's phone stops tracking at the first refused upload, without a socket", async () => {
    const { anna, tom, farm, phone } = await startWorkingPhone();
    const backgroundPhone = await killApp(phone);
    await removeMember(anna, farm.id, tom);

    await backgroundPhone.platform.location.emitReadings([
        createReading({ lat: 52.001, timestampMs: Date.now() + 30_000 }),
    ]);

    await waitUntil(() => expect(backgroundPhone.platform.location.store.getState().trackingMode).toBeNull());
});

test("a removed member's phone drops the farm's cached data", async () => {
    const { anna, tom, farm, phone, farmTexts } = await startWorkingPhone();
    expect(findStoredKeys(phone, farmTexts)).not.toEqual([]);

    await removeMember(anna, farm.id, tom);
    await waitForDeparture(phone);
    await phone.farm.acknowledgeDeparture();

    expect(findStoredKeys(phone, farmTexts)).toEqual([]);
});

test('the explanation of a removal and the unsent changes survive a restart', async () => {
    const phone = await restartApp(await startRemovedPhone(), { isOnline: false });

    expect(phone.farm.departureStore.getState().departure).toEqual({ farmName: 'North Field', isVoluntary: false });
    expect(phone.outbox.store.getState().items).toHaveLength(1);
});

test('acknowledging a removal discards the unsent changes', async () => {
    const phone = await startRemovedPhone();

    await phone.farm.acknowledgeDeparture();

    expect(phone.outbox.store.getState().items).toEqual([]);
});

test('leaving with nothing unsent needs no explanation', async () => {
    const { tom, farm } = await createTeam();
    const phone = await startPhone(tom);

    await phone.farm.leaveFarm(farm.id, tom.user.id);

    expect(phone.profile.getFarmId()).toBeNull();
    expect(phone.farm.departureStore.getState().departure).toBeNull();
});

test("a promotion reaches the member's phone", async () => {
    const { anna, tom, farm } = await createTeam();
    const [annasPhone, tomsPhone] = await Promise.all([startPhone(anna), startPhone(tom)]);

    await annasPhone.farm.applyMemberAction(farm.id, tom.user.id, 'promote');

    await waitUntil(() => expect(tomsPhone.profile.store.getState().me?.membership?.role).toBe('admin'));
});

test("a hand-over reaches the new owner's phone", async () => {
    const { anna, tom, farm } = await createTeam();
    const [annasPhone, tomsPhone] = await Promise.all([startPhone(anna), startPhone(tom)]);

    await annasPhone.farm.applyMemberAction(farm.id, tom.user.id, 'transferOwnership');

    await waitUntil(() =>
        expect(tomsPhone.profile.store.getState().me).toMatchObject({
            farm: { ownerId: tom.user.id },
            membership: { role: 'admin' },
        }),
    );
});

test('a replaced invite code is shown without a socket event', async () => {
    const { anna, farm } = await createTeam();
    const phone = await startPhone(anna);
    phone.socket.closeConnection();

    await phone.farm.replaceInviteCode(farm.id);

    expect(phone.profile.store.getState().me?.farm).toMatchObject({
        inviteCode: expect.not.stringMatching(farm.inviteCode),
    });
});
