import { Mutex } from 'async-mutex';

import { describeError } from '@api/errors';
import type { LocationReading } from '@platform/location';

import type { CoreServices } from '../core/coreServices';
import type { LocationService } from '../location/locationService';
import type { MachineService } from '../machines/machineService';
import type { NotificationService } from '../notifications/notificationService';
import type { TrackService } from '../tracks/trackService';
import { bindDeviceSettings } from './deviceSettings';
import { createRecorder } from './recorder';
import {
    createRecording,
    getEndTimeMs,
    getLastActivityMs,
    getRecordedChunks,
    isInactiveAt,
    type Recording,
} from './recording';
import { createRecordingRepository, type RecordingRepository } from './recordingRepository';
import { createSessionUploader, type SessionUploader, START_CONFLICT_TEXTS } from './sessionUploader';

/** Records the user's own machine session, with or without a connection. */
export interface RecordingService extends Pick<SessionUploader, 'getUnsentSessions'> {
    store: RecordingRepository['store'];
    /** Sharing must be on. Rejects with a code of START_CONFLICT_TEXTS if the server is reachable and refuses. */
    startRecording(machineId: string): Promise<void>;
    stopRecording(): Promise<void>;
}

interface Dependencies extends CoreServices {
    location: LocationService;
    machines: MachineService;
    notifications: NotificationService;
    tracks: TrackService;
}

export function createRecordingService(dependencies: Dependencies): RecordingService {
    const { clock, lifecycle, location, notifications, platform, profile, tracks } = dependencies;
    const repository = createRecordingRepository(platform.storage);
    const uploader = createSessionUploader({
        ...dependencies,
        onStartConflict: handleStartConflict,
        onStartRemoved: handleStartRemoval,
    });
    const recorder = createRecorder(repository, uploader);
    const mutex = new Mutex();
    let isStorageFailing = false;

    const isSharingOn = (): boolean => location.sharingStore.getState().isSharingOn;

    /** Runs operation after all earlier ones, if there is a recording by then. */
    function lockRecording(operation: (recording: Recording) => Promise<void>): Promise<void> {
        return mutex.runExclusive(async () => {
            const recording = repository.getRecording();
            if (recording) await operation(recording);
        });
    }

    function alertDriver(title: string, text: string): Promise<void> {
        return notifications.alertUser({ kind: 'info', title, text });
    }

    async function finishRecording(recording: Recording, endedAtMs: number): Promise<void> {
        await recorder.finishRecording(recording, endedAtMs);
        await tracks.lines.putChunks(recording.session.id, getRecordedChunks(recording));
    }

    function finishNow(recording: Recording): Promise<void> {
        return finishRecording(recording, getEndTimeMs(recording, clock.getNowMs()));
    }

    /** Moves the track to the outbox, which an expired token keeps and a sign-out discards. */
    function finishWithoutToken(recording: Recording): Promise<void> {
        const endedAtMs = getEndTimeMs(recording, clock.getNowMs());
        return recorder.finishRecording(recording, endedAtMs).finally(repository.removeRecording);
    }

    async function finishInactive(recording: Recording): Promise<void> {
        await finishRecording(recording, getLastActivityMs(recording));
        await alertDriver('Recording stopped', 'There was no position for 2 hours. Your track is saved.');
    }

    async function finishWithoutSharing(recording: Recording): Promise<void> {
        await finishNow(recording);
        await alertDriver('Recording stopped', 'Location sharing is off. Your track is saved.');
    }

    async function recordReadings(recording: Recording, readings: LocationReading[]): Promise<void> {
        try {
            if ((await recorder.recordReadings(recording, readings)) === 'inactive') {
                await finishInactive(repository.getRecording() ?? recording);
            }
            isStorageFailing = false;
        } catch (error) {
            if (isStorageFailing) return;
            isStorageFailing = true;
            console.warn('Track points were not stored', error);
            await alertDriver('Your track is not being saved', 'Free some storage space on this phone.');
        }
    }

    /** Ends a recording that became invalid while the app was not running. */
    async function validateRecording(recording: Recording): Promise<void> {
        const { driverId, farmId } = recording.session;
        if (driverId !== profile.getUserId() || farmId !== profile.getFarmId()) await repository.removeRecording();
        else if (isInactiveAt(recording, clock.getNowMs())) await finishInactive(recording);
        else if (!isSharingOn()) await finishWithoutSharing(recording);
    }

    /** Recording continues after an automatic close, which only means that the server received no points. */
    async function applyServerState(recording: Recording): Promise<void> {
        const session = tracks.getSession(recording.session.id);
        if (session?.state === 'ended' && session.endReason !== 'inactivity') {
            await recorder.finishRecording(recording, clock.getNowMs());
            const cause = session.endReason === 'admin' ? 'An admin ended your session' : 'Your session was ended';
            await alertDriver('Recording stopped', `${cause}. Your track up to then is saved.`);
        } else if (session && !recording.isConfirmed) {
            await repository.saveRecording({ ...recording, isConfirmed: true, conflictText: null });
        }
    }

    function handleStartConflict(sessionId: string, error: unknown): Promise<void> {
        return lockRecording(async (recording) => {
            if (recording.session.id !== sessionId || recording.conflictText !== null) return;
            const conflictText = describeError(error, START_CONFLICT_TEXTS);
            await repository.saveRecording({ ...recording, conflictText });
            await alertDriver(conflictText, 'Recording goes on. Your track is sent when you stop.');
        });
    }

    function handleStartRemoval(sessionId: string): Promise<void> {
        return lockRecording(async (recording) => {
            const isDiscarded = recording.session.id === sessionId && !tracks.getSession(sessionId);
            if (isDiscarded) await repository.removeRecording();
        });
    }

    async function startRecording(machineId: string): Promise<void> {
        const [driverId, farmId] = [profile.getUserId(), profile.getFarmId()];
        if (!driverId || !farmId || !isSharingOn()) throw new Error('Recording requires a farm and location sharing');
        if (repository.getRecording()) throw new Error('A recording is already in progress');
        const id = platform.device.generateId();
        const session = { id, farmId, machineId, driverId, startedAt: clock.getTimestamp() };
        const clockOffsetMs = clock.getOffsetMs();
        const isConfirmed = await uploader.requestStart(session);
        if (!isConfirmed) await uploader.enqueueStart(session);
        await repository.saveRecording(createRecording(session, isConfirmed, clockOffsetMs));
    }

    bindDeviceSettings(repository.store, location, platform.device);
    location.addReadingsListener((readings) => lockRecording((recording) => recordReadings(recording, readings)));
    location.addSharingEndListener(() => lockRecording(finishWithoutSharing));
    tracks.currentSessions.store.subscribe(() =>
        lockRecording(applyServerState).catch((error: unknown) => console.warn('Recording update failed', error)),
    );
    lifecycle.restored.addListener(() => mutex.runExclusive(repository.restoreRecording));
    lifecycle.enteredForeground.addListener(() => lockRecording(validateRecording));
    lifecycle.sessionEnding.addListener(() => lockRecording(finishWithoutToken));
    lifecycle.membershipEnding.addListener(() => lockRecording(repository.removeRecording));

    return {
        store: repository.store,
        getUnsentSessions: uploader.getUnsentSessions,
        startRecording: (machineId) => mutex.runExclusive(() => startRecording(machineId)),
        stopRecording: () => lockRecording(finishNow),
    };
}
