import { millisecondsInHour } from 'date-fns/constants';

import type { TrackChunk, TrackSession } from '@api/schema';

import { encodeChunk } from '../tracks/chunks';
import {
    accumulatePoint,
    type DistanceAccumulator,
    EMPTY_ACCUMULATOR,
    getTotalDistanceM,
    isJump,
    type TimedPosition,
} from './distance';
import { type FilterState, INITIAL_FILTER_STATE } from './pointFilter';

export interface RecordedPoint extends TimedPosition {
    seq: number;
}

export type SessionIdentity = Pick<TrackSession, 'id' | 'farmId' | 'machineId' | 'driverId' | 'startedAt'>;

/** The session that this phone is recording. All of its times are on the server's clock. */
export interface Recording {
    formatVersion: 1;
    session: SessionIdentity;
    /** Whether the server has stored the session. */
    isConfirmed: boolean;
    /** Why the server refuses the session for as long as it is active, as text for the driver. */
    conflictText: string | null;
    /** Fixed at the start, so that a later correction of the offset cannot distort the time between two points. */
    clockOffsetMs: number;
    filter: FilterState;
    pointCount: number;
    /** Points with a lower seq are in the outbox or on the server. */
    queuedPointCount: number;
    /** The line of all points before openPoints. */
    closedChunks: TrackChunk[];
    /** The state of the distance function before openPoints. */
    closedAccumulator: DistanceAccumulator;
    /** The points of the newest chunk. */
    openPoints: RecordedPoint[];
}

const INACTIVITY_TIMEOUT_MS = 2 * millisecondsInHour;

export function createRecording(session: SessionIdentity, isConfirmed: boolean, clockOffsetMs: number): Recording {
    return {
        formatVersion: 1,
        session,
        isConfirmed,
        conflictText: null,
        clockOffsetMs,
        filter: INITIAL_FILTER_STATE,
        pointCount: 0,
        queuedPointCount: 0,
        closedChunks: [],
        closedAccumulator: EMPTY_ACCUMULATOR,
        openPoints: [],
    };
}

export function appendPoint(recording: Recording, point: TimedPosition): Recording {
    const { openPoints, pointCount } = recording;
    return { ...recording, openPoints: [...openPoints, { ...point, seq: pointCount }], pointCount: pointCount + 1 };
}

export function getUnqueuedPoints({ openPoints, queuedPointCount }: Recording): RecordedPoint[] {
    return openPoints.filter((point) => point.seq >= queuedPointCount);
}

/** Returns the time of the last point, or of the start if there is none. */
export function getLastActivityMs({ filter, session }: Recording): number {
    return filter.lastPoint?.timestampMs ?? Date.parse(session.startedAt);
}

export function isInactiveAt(recording: Recording, timestampMs: number): boolean {
    return timestampMs - getLastActivityMs(recording) >= INACTIVITY_TIMEOUT_MS;
}

/** Returns when a recording that is stopped at stopTimeMs ends. An inactive one ends at its last point. */
export function getEndTimeMs(recording: Recording, stopTimeMs: number): number {
    return isInactiveAt(recording, stopTimeMs) ? getLastActivityMs(recording) : stopTimeMs;
}

/** Returns the state after the open points, and those of them that are known not to be outliers. */
function accumulateOpenPoints(recording: Recording): { accumulator: DistanceAccumulator; vertices: TimedPosition[] } {
    let accumulator = recording.closedAccumulator;
    const vertices = accumulator.retained ? [accumulator.retained] : [];
    for (const point of recording.openPoints) {
        const previousRetained = accumulator.retained;
        accumulator = accumulatePoint(accumulator, point);
        const { retained, retainedDistanceM } = accumulator;
        if (!retained || retained === previousRetained) continue;
        // A wrong first position has no predecessor, and so is never classified as an outlier.
        const startsWithJump = retainedDistanceM === 0 && isJump(retained, point);
        if (!startsWithJump) vertices.push(retained);
    }
    return { accumulator, vertices };
}

/** Reduces the open points, which must all be queued, to their line. This bounds the work for each later point. */
export function closeOpenChunk(recording: Recording): Recording {
    const { accumulator, vertices } = accumulateOpenPoints(recording);
    const closedChunks = [...recording.closedChunks, encodeChunk(recording.closedChunks.length, vertices)];
    return { ...recording, closedChunks, closedAccumulator: accumulator, openPoints: [] };
}

export function getRecordedChunks(recording: Recording): TrackChunk[] {
    const { accumulator, vertices } = accumulateOpenPoints(recording);
    const { retained, candidate } = accumulator;
    if (candidate && !(retained && isJump(retained, candidate))) vertices.push(candidate);
    return [...recording.closedChunks, encodeChunk(recording.closedChunks.length, vertices)];
}

/** Returns the session as the server will have it once it has received every point. */
export function getRecordedSession(recording: Recording): TrackSession {
    const distanceM = getTotalDistanceM(accumulateOpenPoints(recording).accumulator);
    return { ...recording.session, endedAt: null, state: 'active', distanceM, revision: 0 };
}
