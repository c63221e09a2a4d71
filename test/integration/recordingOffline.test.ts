import { millisecondsInHour } from 'date-fns/constants';

import { createSession, stopSession } from '@dev/demo/demoDrive';
import { moveNorth } from '@dev/simulatedRoute';
import { getRecordedSession } from '@services/recording/recording';
import { createReading } from '@test/fakes/location';
import { driveNorth, getLineExtentM, getRecording, startDriving } from '@test/support/driving';
import { fetchSession } from '@test/support/machines';
import { type Phone, reconnectPhone, recordNotices, restartApp, waitForSynchronization } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

/** Tom starts offline, and reconnects after Maria has started the same machine. */
async function startConflictingDrive() {
    const drive = await startDriving({ isOnline: false });
    const notices = recordNotices(drive.phone);
    const otherSession = await createSession(drive.maria, drive.tractor.id, new Date());
    await driveNorth(drive.phone, 3000);
    await reconnectPhone(drive.phone);
    return { ...drive, notices, otherSession };
}

async function countWrittenCharacters({ platform }: Phone, operation: () => Promise<void>) {
    const writeEntries = jest.spyOn(platform.storage, 'writeEntries');
    await operation();
    const entries = writeEntries.mock.calls.flatMap(([writtenEntries]) => writtenEntries);
    writeEntries.mockRestore();
    return entries.filter(([key]) => !key.startsWith('cache/')).reduce((sum, [, value]) => sum + value.length, 0);
}

test('an offline start is unconfirmed until the connection returns', async () => {
    const { phone } = await startDriving({ isOnline: false });
    expect(getRecording(phone)?.isConfirmed).toBe(false);

    await reconnectPhone(phone);

    await waitUntil(() => expect(getRecording(phone)?.isConfirmed).toBe(true));
});

test('a session that was stopped offline has its distance and line on the phone', async () => {
    const { phone, sessionId } = await startDriving({ isOnline: false });
    await driveNorth(phone, 3000);

    await phone.recording.stopRecording();

    const unsentSessions = phone.recording.getUnsentSessions(phone.outbox.store.getState().items);
    expect(unsentSessions).toMatchObject([{ id: sessionId, distanceM: expect.closeTo(3000) }]);
    expect(getLineExtentM(phone, sessionId)).toBe(3000);
});

test('a second offline session becomes active after the first is uploaded', async () => {
    const { anna, phone, sessionId, tractor } = await startDriving();
    phone.platform.network.setOnline(false);
    await phone.recording.stopRecording();
    await phone.recording.startRecording(tractor.id);

    await reconnectPhone(phone);

    expect((await fetchSession(anna, sessionId)).state).toBe('ended');
    expect((await fetchSession(anna, getRecording(phone)!.session.id)).state).toBe('active');
});

test('discarding an unsent session ends its recording', async () => {
    const { phone } = await startDriving({ isOnline: false });
    await phone.outbox.sendDueItems();

    await phone.outbox.discardItem(phone.outbox.store.getState().items[0]!.id);

    expect(getRecording(phone)).toBeNull();
});

test('a track whose recording is ended by an expired token is uploaded whole after the next sign-in', async () => {
    const { anna, tom, phone, sessionId } = await startDriving({ isOnline: false });
    await driveNorth(phone, 1000);
    await phone.session.expireSession();
    phone.platform.network.setOnline(true);

    await phone.session.startSession(tom);
    await waitForSynchronization(phone);

    expect(await fetchSession(anna, sessionId)).toMatchObject({ state: 'ended', distanceM: expect.closeTo(1000) });
});

test('if the machine proves to be in use, the driver is told once and recording goes on', async () => {
    const { phone, notices } = await startConflictingDrive();

    await phone.outbox.retryImmediately();

    expect(notices).toMatchObject([{ title: 'Machine already in use' }]);
    expect(getRecording(phone)?.isConfirmed).toBe(false);
});

test('a conflicting session is uploaded at Stop', async () => {
    const { anna, phone, sessionId } = await startConflictingDrive();
    await driveNorth(phone, 1000);

    await phone.recording.stopRecording();

    await waitUntil(async () =>
        expect(await fetchSession(anna, sessionId)).toMatchObject({ state: 'ended', distanceM: expect.closeTo(4000) }),
    );
});

test('a conflicting session is confirmed once the machine is free', async () => {
    const { maria, phone, otherSession } = await startConflictingDrive();

    await stopSession(maria, otherSession.id, new Date());
    await phone.outbox.retryImmediately();

    await waitUntil(() => expect(getRecording(phone)?.isConfirmed).toBe(true));
});

test('recording goes on after the server has closed the session automatically', async () => {
    const { phone, sessionId } = await startDriving();
    phone.platform.network.setOnline(false);
    const session = phone.tracks.getSession(sessionId)!;

    phone.tracks.putSession({
        ...session,
        state: 'ended',
        endedAt: session.startedAt,
        endReason: 'inactivity',
        revision: 1,
    });
    await driveNorth(phone, 100);

    expect(getRecording(phone)?.pointCount).toBe(11);
});

test('a long track writes no more per kilometre than a short one', async () => {
    const { phone } = await startDriving({ isOnline: false });
    await driveNorth(phone, 5000);
    const earlyCount = await countWrittenCharacters(phone, () => driveNorth(phone, 5000));
    await driveNorth(phone, 100_000);

    const lateCount = await countWrittenCharacters(phone, () => driveNorth(phone, 5000));

    expect(lateCount / earlyCount).toBeLessThan(1.1);
});

test('a 12-hour offline session of 30,000 points survives a restart and uploads whole', async () => {
    const { anna, phone, sessionId } = await startDriving({ isOnline: false });
    const startMs = Date.now();
    const readings = Array.from({ length: 30_000 }, (_, index) =>
        createReading({
            ...moveNorth({ lat: 52, lng: 10 + (index % 2) * 0.00002 }, index * 6),
            speedMps: 4,
            timestampMs: startMs + (index + 1) * 1440,
        }),
    );
    await phone.platform.location.emitReadings(readings.slice(0, 17_123));
    const restartedPhone = await restartApp(phone, { isOnline: false });
    await restartedPhone.platform.location.emitReadings(readings.slice(17_123));
    const recording = getRecording(restartedPhone)!;
    await restartedPhone.recording.stopRecording();

    await reconnectPhone(restartedPhone);

    // On this zigzag, each missing point would shorten the distance by 0.3 m.
    const { distanceM, startedAt, endedAt } = await fetchSession(anna, sessionId);
    expect(recording.pointCount).toBe(30_000);
    expect(distanceM).toBeCloseTo(getRecordedSession(recording).distanceM);
    expect((Date.parse(endedAt!) - Date.parse(startedAt)) / millisecondsInHour).toBeCloseTo(12, 1);
});
