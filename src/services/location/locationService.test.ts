import { createReading } from '@test/fakes/location';
import { startFakePhone, startSharingPhone } from '@test/support/sharingPhone';

describe('tracking', () => {
    test('without the background permission, sends from a foreground watch', async () => {
        const phone = await startSharingPhone({ isBackgroundLocationAllowed: false });

        await phone.emitReading();

        expect(phone.getTrackingMode()).toBeNull();
        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test('without the background permission, sends nothing from the background', async () => {
        const phone = await startSharingPhone({ isBackgroundLocationAllowed: false });
        jest.spyOn(phone.platform.location, 'getCurrentReading').mockImplementation(async () => createReading());
        await phone.platform.device.setForeground(false);

        await phone.emitReading();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(phone.postLocation).not.toHaveBeenCalled();
    });

    test('applies a mode that was set in the background at the next foreground', async () => {
        const phone = await startSharingPhone();
        const startTracking = jest.spyOn(phone.platform.location, 'startTracking');
        await phone.platform.device.setForeground(false);
        await phone.location.setTrackingMode('recording');
        expect(startTracking).not.toHaveBeenCalled();

        await phone.platform.device.setForeground(true);

        expect(phone.getTrackingMode()).toBe('recording');
    });

    test('starts when the user returns with the location services enabled', async () => {
        const phone = await startSharingPhone({ areLocationServicesEnabled: false });
        phone.platform.location.store.setState({ areLocationServicesEnabled: true });

        await phone.platform.device.setForeground(true);

        expect(phone.getTrackingMode()).toBe('standard');
    });

    test('starts again at launch, although the system still runs the task', async () => {
        const phone = await startSharingPhone();
        const startTracking = jest.spyOn(phone.platform.location, 'startTracking');

        await phone.replaceProcess().runtime.startServices();
        await jest.advanceTimersByTimeAsync(0);

        expect(startTracking).toHaveBeenCalledWith('standard');
    });

    test('is stopped after a quick on and off', async () => {
        const phone = await startFakePhone();

        await Promise.all([phone.location.enableSharing(), phone.location.disableSharing()]);

        expect(phone.getTrackingMode()).toBeNull();
    });

    test('requests a reading after 30 s without one', async () => {
        const phone = await startSharingPhone();
        jest.spyOn(phone.platform.location, 'getCurrentReading').mockImplementation(async () => createReading());

        await jest.advanceTimersByTimeAsync(30_000);

        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test('asks for the background permission only once, also after a restart', async () => {
        const phone = await startFakePhone({ isBackgroundLocationAllowed: false });
        const requestPermission = jest.spyOn(phone.platform.location, 'requestBackgroundPermission');
        await phone.location.requestBackgroundAccess();
        await phone.platform.device.setForeground(false);
        const { runtime, location } = phone.replaceProcess();
        await runtime.restoreState();

        await location.requestBackgroundAccess();

        expect(requestPermission).toHaveBeenCalledTimes(1);
    });
});

describe('the background task', () => {
    test('continues the sending rule of the previous process', async () => {
        const phone = await startSharingPhone();
        await phone.emitReading();
        phone.replaceProcess();

        await phone.emitReading({ elapsedMs: 2000 });

        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test('sends at its next run after the keychain was locked', async () => {
        const phone = await startSharingPhone();
        phone.replaceProcess();
        jest.spyOn(phone.platform.secrets, 'readSecret').mockRejectedValueOnce(new Error('The keychain is locked'));
        await expect(phone.emitReading()).rejects.toThrow('locked');

        await phone.emitReading();

        expect(phone.postLocation).toHaveBeenCalledTimes(1);
    });

    test('stops itself if the switch is off', async () => {
        const phone = await startFakePhone();
        phone.platform.location.store.setState({ trackingMode: 'standard' });

        await phone.emitReading();

        expect(phone.getTrackingMode()).toBeNull();
    });

    test('stops itself if the token is gone', async () => {
        const phone = await startSharingPhone();
        phone.platform.secrets.values.clear();
        phone.replaceProcess();

        await phone.emitReading();

        expect(phone.getTrackingMode()).toBeNull();
    });

    test.each([
        ['notifications', 'fetchIfDue'],
        ['outbox', 'sendDueItems'],
    ])('calls %s.%s, also for an empty batch', async (serviceName, methodName) => {
        const phone = await startSharingPhone();
        const method = jest.spyOn(phone[serviceName], methodName);

        await phone.platform.location.emitReadings([]);

        expect(method).toHaveBeenCalledTimes(1);
    });

    test('passes a repeated batch to a readings listener once', async () => {
        const phone = await startSharingPhone();
        const listener = jest.fn();
        const batch = [createReading()];
        phone.location.addReadingsListener(listener);

        await Promise.all([batch, batch].map(phone.platform.location.emitReadings));

        expect(listener.mock.calls).toEqual([[batch]]);
    });

    test('does not call a readings listener while its previous call is pending', async () => {
        const phone = await startSharingPhone();
        const listener = jest.fn(() => new Promise<void>(() => {}));
        phone.location.addReadingsListener(listener);

        void phone.emitReading();
        void phone.emitReading();
        await jest.advanceTimersByTimeAsync(0);

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe('the own position', () => {
    test('is watched until its last watcher leaves', async () => {
        const { location, platform } = await startFakePhone();
        const watchStates = [];

        for (const unsubscribe of [location.watchPosition(), location.watchPosition()]) {
            unsubscribe();
            await jest.advanceTimersByTimeAsync(0);
            watchStates.push(platform.location.isWatching());
        }

        expect(watchStates).toEqual([true, false]);
    });

    test('is watched without prompting', async () => {
        const { location, platform } = await startFakePhone({ locationPermission: 'undetermined' });

        location.watchPosition();
        await jest.advanceTimersByTimeAsync(0);

        expect(platform.location.store.getState().locationPermission).toBe('undetermined');
    });

    test('is cleared if it is stale when a watch resumes', async () => {
        const phone = await startSharingPhone();
        await phone.emitReading();
        await phone.location.disableSharing();
        await jest.advanceTimersByTimeAsync(61_000);

        phone.location.watchPosition();

        expect(phone.location.positionStore.getState().position).toBeNull();
    });

    test('has a weak signal while every reading is dropped', async () => {
        const phone = await startSharingPhone();

        await phone.emitReading({ accuracyM: 51 });

        expect(phone.location.positionStore.getState().hasWeakSignal).toBe(true);
    });

    test('has a weak signal when no reading arrives', async () => {
        const phone = await startSharingPhone();

        await jest.advanceTimersByTimeAsync(30_000);

        expect(phone.location.positionStore.getState().hasWeakSignal).toBe(true);
    });
});
