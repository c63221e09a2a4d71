import { readResponse } from '@api/httpClient';
import { signInByEmail } from '@dev/apiUser';
import { createRouteReadings, moveNorth } from '@dev/simulatedRoute';
import { createReading } from '@test/fakes/location';
import { createTeam } from '@test/support/accounts';
import { invalidateToken } from '@test/support/membership';
import { killApp, type Phone, recordNotices, restartApp, startPhone } from '@test/support/phone';
import { enqueueChange } from '@test/support/unsentChange';
import { waitUntil } from '@test/support/waitUntil';
import { getDistanceM } from '@util/geo';

let team: Awaited<ReturnType<typeof createTeam>>;
let phone: Phone;
let timestampMs: number;

beforeEach(async () => {
    team = await createTeam();
    phone = await startPhone(team.tom);
    timestampMs = Date.now() - 50_000;
    await phone.location.enableSharing();
});

/** Emits a reading that is one second later than the previous one. */
function emitLatitude({ platform }: Phone, lat: number) {
    timestampMs += 1000;
    return platform.location.emitReadings([createReading({ lat, timestampMs })]);
}

async function fetchStoredLatitudes() {
    const params = { path: { farmId: team.farm.id } };
    const { items } = await readResponse(team.anna.api.GET('/farms/{farmId}/locations', { params }));
    return items.map((fix) => fix.lat);
}

function waitForStoredLatitudes(expected: number[]) {
    return waitUntil(async () => expect(await fetchStoredLatitudes()).toEqual(expected));
}

function expectSharingStopped({ location, platform }: Phone) {
    expect(location.sharingStore.getState().isSharingOn).toBe(false);
    expect(platform.location.store.getState().trackingMode).toBeNull();
}

async function startSecondPhone() {
    return startPhone(await signInByEmail(team.tom.serverUrl, team.tom.user.email));
}

test("a walk moves the fix on a teammate's phone every 25 m", async () => {
    const origin = { lat: 52, lng: 10 };
    const { fixes } = (await startPhone(team.anna)).team;
    const distancesM = new Set<number>();
    fixes.store.subscribe(({ recordsById }) =>
        Object.values(recordsById).forEach((fix) => distancesM.add(Math.round(getDistanceM(origin, fix)))),
    );

    for (const reading of createRouteReadings([origin, moveNorth(origin, 90)], { speedMps: 2, startMs: timestampMs })) {
        await phone.platform.location.emitReadings([reading]);
    }

    await waitUntil(() => expect([...distancesM]).toEqual([0, 26, 52, 78]));
});

test('only the newest fix is sent when the connection returns', async () => {
    const receivedLatitudes: number[] = [];
    const { socket } = await startPhone(team.anna);
    socket.addEventListener('location:changed', (fix) => void receivedLatitudes.push(fix.lat));
    phone.platform.network.setOnline(false);
    await emitLatitude(phone, 52.1);
    await emitLatitude(phone, 52.2);

    phone.platform.network.setOnline(true);

    await waitUntil(() => expect(receivedLatitudes).toEqual([52.2]));
});

test('a background start sends a fix without a socket', async () => {
    const backgroundPhone = await killApp(phone);

    await emitLatitude(backgroundPhone, 52.1);

    expect(await fetchStoredLatitudes()).toEqual([52.1]);
});

test("in the background, the first fix after a lost connection ends the outbox's backoff", async () => {
    const backgroundPhone = await killApp(phone, { isOnline: false });
    await emitLatitude(backgroundPhone, 52.1);
    await enqueueChange(backgroundPhone);
    for (let attempt = 0; attempt < 4; attempt += 1) await backgroundPhone.outbox.retryImmediately();
    backgroundPhone.platform.network.setOnline(true);

    await emitLatitude(backgroundPhone, 52.2);

    await waitUntil(() => expect(backgroundPhone.outbox.store.getState().items).toEqual([]));
});

test('turning sharing off deletes a fix that is in flight', async () => {
    await emitLatitude(phone, 52.1);
    const { emitEvent } = phone.socket;
    jest.spyOn(phone.socket, 'emitEvent').mockImplementation(async (name, payload) => {
        await phone.location.disableSharing();
        return emitEvent(name, payload);
    });

    await emitLatitude(phone, 52.2);

    await waitForStoredLatitudes([]);
});

test('sharing that was turned off offline ends on the server after a restart', async () => {
    await emitLatitude(phone, 52.1);
    phone.platform.network.setOnline(false);
    await phone.location.disableSharing();

    await restartApp(phone);

    await waitForStoredLatitudes([]);
});

test('signing out stops tracking and deletes the fix', async () => {
    await emitLatitude(phone, 52.1);

    await phone.session.signOut();

    expectSharingStopped(phone);
    await waitForStoredLatitudes([]);
});

test('a revoked token stops tracking in the background', async () => {
    const backgroundPhone = await killApp(phone);
    await invalidateToken(team.tom);

    await emitLatitude(backgroundPhone, 52.1);

    await waitUntil(() => expectSharingStopped(backgroundPhone));
});

describe('with a second phone of the same user', () => {
    let secondPhone: Phone;

    beforeEach(async () => {
        await emitLatitude(phone, 52.1);
        secondPhone = await startSecondPhone();
    });

    async function takeOverSharing() {
        await secondPhone.location.enableSharing();
        await emitLatitude(secondPhone, 53);
        await emitLatitude(phone, 52.2);
    }

    test("the server's state does not turn the second phone on", () => {
        expect(secondPhone.profile.store.getState().me?.membership?.sharingOn).toBe(true);
        expectSharingStopped(secondPhone);
    });

    test('the first phone turns itself off when the second takes over', async () => {
        await takeOverSharing();

        expectSharingStopped(phone);
    });

    test('the first phone says that it has stopped sharing', async () => {
        const notices = recordNotices(phone);

        await takeOverSharing();

        expect(notices).toMatchObject([{ title: 'This phone stopped sharing' }]);
    });

    test('the second phone keeps sharing after the first has turned itself off', async () => {
        await takeOverSharing();

        await emitLatitude(secondPhone, 53.1);

        expect(await fetchStoredLatitudes()).toEqual([53.1]);
    });

    test("the second phone's sign-out does not end sharing", async () => {
        await secondPhone.session.signOut();
        await secondPhone.session.revokeEndedSessions();

        await emitLatitude(phone, 52.2);

        expect(await fetchStoredLatitudes()).toEqual([52.2]);
    });
});
