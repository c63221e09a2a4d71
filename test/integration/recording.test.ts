import { millisecondsInHour } from 'date-fns/constants';

import { createSession, stopSession } from '@dev/demo/demoDrive';
import { createRouteReadings, moveNorth } from '@dev/simulatedRoute';
import { createReading } from '@test/fakes/location';
import { driveNorth, getRecording, startDriving, startSharingPhone } from '@test/support/driving';
import { createTeamWithTractor, fetchSession } from '@test/support/machines';
import { killApp, recordNotices, restartApp } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

afterEach(() => jest.restoreAllMocks());

test('points reach the server while the session is active', async () => {
    const { anna, phone, sessionId } = await startDriving();

    await driveNorth(phone, 100);

    expect(await fetchSession(anna, sessionId)).toMatchObject({ state: 'active', distanceM: expect.closeTo(100) });
});

test('Stop uploads the remaining points and ends the session', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await driveNorth(phone, 30);

    await phone.recording.stopRecording();
    await phone.outbox.sendDueItems();

    expect(await fetchSession(anna, sessionId)).toMatchObject({ state: 'ended', distanceM: expect.closeTo(30) });
});

test('an online start on a machine in use is refused and records nothing', async () => {
    const { tom, maria, tractor } = await createTeamWithTractor();
    await createSession(maria, tractor.id, new Date());
    const phone = await startSharingPhone(tom);

    await expect(phone.recording.startRecording(tractor.id)).rejects.toMatchObject({ code: 'machine_in_use' });

    expect(getRecording(phone)).toBeNull();
});

test('a position from before the start is not recorded', async () => {
    const { phone } = await startDriving();

    await phone.platform.location.emitReadings([createReading({ timestampMs: Date.now() - 600_000 })]);

    expect(getRecording(phone)?.pointCount).toBe(0);
});

test('readings have the recording rate only during a session', async () => {
    const { phone } = await startDriving();
    const getMode = () => phone.platform.location.store.getState().trackingMode;
    await waitUntil(() => expect(getMode()).toBe('recording'));

    await phone.recording.stopRecording();

    await waitUntil(() => expect(getMode()).toBe('standard'));
});

test('without background permission, the screen stays on only during a session', async () => {
    const { phone } = await startDriving();
    phone.platform.location.store.setState({ isBackgroundLocationAllowed: false });
    await phone.platform.device.setForeground(true);
    expect(phone.platform.device.state.isKeptAwake).toBe(true);

    await phone.recording.stopRecording();

    expect(phone.platform.device.state.isKeptAwake).toBe(false);
});

test('a background start after the app was killed continues the session', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await driveNorth(phone, 30);
    const lastPoint = getRecording(phone)!.filter.lastPoint!;
    const { platform } = await killApp(phone);

    const route = [lastPoint, moveNorth(lastPoint, 70)];
    const startMs = lastPoint.timestampMs + 10_000;
    await platform.location.emitReadings(createRouteReadings(route, { speedMps: 10, startMs }));

    expect((await fetchSession(anna, sessionId)).distanceM).toBeCloseTo(100);
});

test('turning sharing off ends the session', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await driveNorth(phone, 30);

    await phone.location.disableSharing();

    await waitUntil(async () =>
        expect(await fetchSession(anna, sessionId)).toMatchObject({ state: 'ended', distanceM: expect.closeTo(30) }),
    );
});

test('when an admin ends the session, the phone stops recording and tells the driver', async () => {
    const { anna, phone, sessionId } = await startDriving();
    const notices = recordNotices(phone);

    await stopSession(anna, sessionId, new Date());

    await waitUntil(() => expect(notices).toMatchObject([{ text: expect.stringContaining('An admin ended') }]));
    expect(getRecording(phone)).toBeNull();
});

test('a phone without a socket learns from its upload that an admin ended the session', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await phone.platform.device.setForeground(false);
    const backgroundPhone = await killApp(phone);
    await backgroundPhone.runtime.restoreState();
    await stopSession(anna, sessionId, new Date());

    await driveNorth(backgroundPhone, 100);

    await waitUntil(() =>
        expect(phone.platform.notifier.state.shownNotifications).toContainEqual(
            expect.objectContaining({ title: 'Recording stopped' }),
        ),
    );
});

test('a reading 2 h after the last point ends the session at that point', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await driveNorth(phone, 30);
    const lastPointMs = getRecording(phone)!.filter.lastPoint!.timestampMs;

    await phone.platform.location.emitReadings([
        createReading({ timestampMs: lastPointMs + 2.01 * millisecondsInHour }),
    ]);

    expect(Date.parse((await fetchSession(anna, sessionId)).endedAt!)).toBe(lastPointMs);
});

test('a session does not resume when the app opens 2 h after its last point', async () => {
    const { phone } = await startDriving();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2.01 * millisecondsInHour);

    const { outbox, recording } = await restartApp(phone, { isOnline: false });

    await waitUntil(() => expect(recording.getUnsentSessions(outbox.store.getState().items)).toHaveLength(1));
});

test('a failing storage is reported to the driver once', async () => {
    const { phone } = await startDriving();
    const notices = recordNotices(phone);
    const { writeEntries } = phone.platform.storage;
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.platform.storage, 'writeEntries').mockImplementation((entries) =>
        entries[0]?.[0].startsWith('recording/') ? Promise.reject(new Error('Disk is full')) : writeEntries(entries),
    );

    await driveNorth(phone, 30);
    await driveNorth(phone, 60);

    expect(notices).toMatchObject([{ title: 'Your track is not being saved' }]);
});

test('sign-out frees the machine', async () => {
    const { anna, phone, sessionId } = await startDriving();

    await phone.session.signOut();

    await waitUntil(async () => expect((await fetchSession(anna, sessionId)).state).toBe('ended'));
});

test('sign-out leaves no track on the phone', async () => {
    const { phone } = await startDriving();
    await driveNorth(phone, 100);

    await phone.session.signOut();

    const storedKeys = [...phone.platform.storage.values.keys()];
    expect(storedKeys.filter((key) => /^(recording|trackLines|outbox)\//.test(key))).toEqual([]);
});
