import type { LocationReading } from '@platform/location';

import { CHUNK_SIZE } from '../tracks/chunks';
import { filterReading } from './pointFilter';
import {
    appendPoint,
    closeOpenChunk,
    getLastActivityMs,
    getRecordedSession,
    getUnqueuedPoints,
    isInactiveAt,
    type Recording,
} from './recording';
import type { RecordingRepository } from './recordingRepository';
import type { SessionUploader } from './sessionUploader';

/** Turns readings into stored points, and stored points into outbox items. Its calls must not overlap. */
export interface Recorder {
    /** Resolves to "inactive" at the first reading that is 2 h after the last point, and ignores the rest. */
    recordReadings(recording: Recording, readings: LocationReading[]): Promise<'active' | 'inactive'>;
    /** Queues the remaining points and the stop, and removes the recording. It never ends before its last point. */
    finishRecording(recording: Recording, endedAtMs: number): Promise<void>;
}

const UPLOAD_INTERVAL_MS = 5000;

export function createRecorder(repository: RecordingRepository, uploader: SessionUploader): Recorder {
    /** The points are saved first, so that a restart never assigns a queued seq to another point. */
    async function enqueuePoints(recording: Recording): Promise<Recording> {
        const points = getUnqueuedPoints(recording);
        if (points.length === 0) return recording;
        await repository.saveRecording(recording);
        await uploader.enqueuePoints(recording.session.id, points);
        return { ...recording, queuedPointCount: recording.pointCount };
    }

    /** While an item is unsent, points wait for their chunk to fill. So a day offline makes few, large batches. */
    function isUploadDue(recording: Recording): boolean {
        const [oldestPoint] = getUnqueuedPoints(recording);
        if (!oldestPoint || getLastActivityMs(recording) - oldestPoint.timestampMs < UPLOAD_INTERVAL_MS) return false;
        return !uploader.hasUnsentItems(recording.session.id);
    }

    async function recordReading(recording: Recording, reading: LocationReading): Promise<Recording> {
        // The system can deliver a cached position from before the start.
        if (reading.timestampMs < getLastActivityMs(recording)) return recording;
        const { state: filter, point } = filterReading(recording.filter, reading);
        if (!point) return { ...recording, filter };
        const isChunkFull = recording.openPoints.length === CHUNK_SIZE;
        const writableRecording = isChunkFull ? closeOpenChunk(await enqueuePoints(recording)) : recording;
        return appendPoint({ ...writableRecording, filter }, point);
    }

    return {
        async recordReadings(initialRecording, readings) {
            let recording = initialRecording;
            let isInactive = false;
            for (const reading of readings) {
                const timestampMs = reading.timestampMs + recording.clockOffsetMs;
                isInactive = isInactiveAt(recording, timestampMs);
                if (isInactive) break;
                recording = await recordReading(recording, { ...reading, timestampMs });
            }
            await repository.saveRecording(isUploadDue(recording) ? await enqueuePoints(recording) : recording);
            return isInactive ? 'inactive' : 'active';
        },
        async finishRecording(recording, endedAtMs) {
            const endedAt = new Date(Math.max(endedAtMs, getLastActivityMs(recording))).toISOString();
            await enqueuePoints(recording);
            await uploader.enqueueStop({ ...getRecordedSession(recording), state: 'ended', endedAt });
            await repository.removeRecording();
        },
    };
}
