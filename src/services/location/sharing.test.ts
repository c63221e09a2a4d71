import { createJsonResponse } from '@test/fakes/network';
import { startFakePhone, startSharingPhone } from '@test/support/sharingPhone';

const NO_CONNECTION = new Error('No connection');

describe('the switch', () => {
    test('is off until the user turns it on', async () => {
        const phone = await startFakePhone();
        phone.location.watchPosition();
        await jest.advanceTimersByTimeAsync(0);

        await phone.emitReading();

        expect(phone.postLocation).not.toHaveBeenCalled();
    });

    test('sends the known position as soon as it is turned on', async () => {
        const phone = await startFakePhone();
        phone.location.watchPosition();
        await jest.advanceTimersByTimeAsync(0);
        await phone.emitReading({ lat: 52.1 });

        await phone.location.enableSharing();
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.postLocation).toHaveBeenCalledWith(expect.objectContaining({ lat: 52.1 }));
    });

    test('reaches the server before any fix', async () => {
        const phone = await startFakePhone();
        phone.putSharing.mockRejectedValue(NO_CONNECTION);
        await phone.location.enableSharing();

        await phone.emitReading();

        expect(phone.postLocation).not.toHaveBeenCalled();
    });

    test('sends only its latest value when the connection returns', async () => {
        const phone = await startFakePhone();
        phone.putSharing.mockRejectedValue(NO_CONNECTION);
        await phone.location.enableSharing();
        await phone.location.disableSharing();
        await jest.advanceTimersByTimeAsync(0);
        phone.putSharing.mockReset();

        await phone.lifecycle.connected.emitEvent();
        await jest.advanceTimersByTimeAsync(0);

        expect(phone.putSharing.mock.calls).toEqual([[{ sharingOn: false }]]);
    });

    test('is sent by the periodic task after it was turned off without a connection', async () => {
        const phone = await startSharingPhone();
        phone.putSharing.mockRejectedValue(NO_CONNECTION);
        await phone.location.disableSharing();
        await jest.advanceTimersByTimeAsync(0);
        phone.putSharing.mockReset();

        await phone.platform.notifier.runPeriodicTask();

        expect(phone.putSharing.mock.calls).toEqual([[{ sharingOn: false }]]);
    });

    test('stops tracking without waiting for the server', async () => {
        const phone = await startSharingPhone();
        phone.putSharing.mockReturnValue(new Promise(() => {}));

        await phone.location.disableSharing();

        expect(phone.getTrackingMode()).toBeNull();
    });

    test('discards an unsent fix when it is turned off', async () => {
        const phone = await startSharingPhone();
        phone.postLocation.mockRejectedValueOnce(NO_CONNECTION);
        await phone.emitReading();

        await phone.location.disableSharing();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test('is sent again after a server error', async () => {
        const phone = await startSharingPhone();
        jest.spyOn(phone.socket, 'isConnected').mockReturnValue(true);
        phone.putSharing.mockClear().mockReturnValueOnce(createJsonResponse({ code: 'unavailable' }, 503));

        await phone.location.disableSharing();
        await jest.advanceTimersByTimeAsync(5000);

        expect(phone.putSharing).toHaveBeenCalledTimes(2);
    });

    test('stays on if the user turned it on again while a refused fix was in flight', async () => {
        const phone = await startSharingPhone();
        phone.postLocation.mockImplementationOnce(async () => {
            await phone.location.disableSharing();
            await phone.location.enableSharing();
            return createJsonResponse({ code: 'sharing_off' }, 409);
        });

        await phone.emitReading();

        expect(phone.location.sharingStore.getState().isSharingOn).toBe(true);
    });
});

describe('a fix', () => {
    test('is sent every 30 s from a parked phone', async () => {
        const phone = await startSharingPhone();

        for (let seconds = 0; seconds <= 60; seconds += 2) await phone.emitReading({ elapsedMs: 2000 });

        expect(phone.postLocation).toHaveBeenCalledTimes(3);
    });

    test.each([
        { isInForeground: true, transport: 'the socket', expectedCallCounts: [1, 0] },
        { isInForeground: false, transport: 'HTTP', expectedCallCounts: [0, 1] },
    ])('uses $transport when isInForeground is $isInForeground', async ({ isInForeground, expectedCallCounts }) => {
        const phone = await startSharingPhone();
        await phone.platform.device.setForeground(isInForeground);
        jest.spyOn(phone.socket, 'isConnected').mockReturnValue(true);
        const emitEvent = jest.spyOn(phone.socket, 'emitEvent').mockResolvedValue(undefined);

        await phone.emitReading();

        expect([emitEvent.mock.calls.length, phone.postLocation.mock.calls.length]).toEqual(expectedCallCounts);
    });

    test.each([
        { elapsedMs: 4000, expectedAttempts: 1 },
        { elapsedMs: 5000, expectedAttempts: 2 },
    ])('that failed has $expectedAttempts attempts after $elapsedMs ms', async ({ elapsedMs, expectedAttempts }) => {
        const phone = await startSharingPhone();
        phone.postLocation.mockRejectedValueOnce(NO_CONNECTION);
        await phone.emitReading();

        await phone.emitReading({ elapsedMs });

        expect(phone.postLocation).toHaveBeenCalledTimes(expectedAttempts);
    });

    test('waits for the upload in flight', async () => {
        const phone = await startSharingPhone();
        phone.postLocation.mockReturnValue(new Promise(() => {}));

        for (const lat of [52.1, 52.2]) {
            void phone.emitReading({ lat });
            await jest.advanceTimersByTimeAsync(0);
        }

        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test("carries the server's time when the phone's clock is wrong", async () => {
        const phone = await startSharingPhone();
        jest.spyOn(phone.clock, 'getOffsetMs').mockReturnValue(900_000);

        await phone.emitReading();

        expect(Date.parse(phone.postLocation.mock.lastCall[0].recordedAt)).toBe(Date.now() + 900_000);
    });

    test("is sent after the phone's clock is set back", async () => {
        const phone = await startSharingPhone();
        await phone.emitReading();

        await phone.emitReading({ elapsedMs: -3_600_000 });

        expect(phone.postLocation).toHaveBeenCalledTimes(2);
    });

    test("appears among the team's fixes on the sending phone", async () => {
        const phone = await startSharingPhone();

        await phone.emitReading({ lat: 52.1 });

        expect(phone.team.fixes.store.getState().recordsById.tom.lat).toBe(52.1);
    });

    test('that is refused reports the end of sharing', async () => {
        const phone = await startSharingPhone();
        const onSharingEnd = jest.fn();
        phone.location.addSharingEndListener(onSharingEnd);
        phone.postLocation.mockReturnValue(createJsonResponse({ code: 'sharing_off' }, 409));

        await phone.emitReading();

        expect(onSharingEnd).toHaveBeenCalledTimes(1);
    });
});
