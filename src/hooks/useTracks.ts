import { useMemo } from 'react';

import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Machine, TrackSession } from '@api/schema';
import { getRecordedSession } from '@services/recording/recording';
import { matchesFilter, type TrackFilter } from '@services/tracks/trackFilter';
import { compareTimestamps } from '@util/time';

import { useRecords } from './useCollection';
import { useMachine } from './useMachines';
import { useNowMs } from './useNowMs';
import { useActiveRecording, useRecordedSessionIdentity } from './useRecording';
import { useServices } from './useServices';

export interface LocalTrackSession extends TrackSession {
    /** True for a session that was stopped on this phone and is not completely uploaded. */
    isUnsent?: boolean;
}

export function useAreTracksShown(): boolean {
    return useStore(useServices().tracks.filterStore, (state) => state.areTracksShown);
}

export function useTrackFilter(): TrackFilter {
    return useStore(useServices().tracks.filterStore, (state) => state.filter);
}

function useUnsentSessions(): TrackSession[] {
    const { outbox, recording } = useServices();
    return useStore(
        outbox.store,
        useShallow((state) => recording.getUnsentSessions(state.items)),
    );
}

/** Returns every cached session, earliest first. This phone's own data replaces the server's, which lags behind it. */
export function useTrackSessions(): LocalTrackSession[] {
    const { tracks } = useServices();
    const dateSessions = useRecords(tracks.dateSessions);
    const currentSessions = useRecords(tracks.currentSessions);
    const unsentSessions = useUnsentSessions();
    const recording = useActiveRecording();
    return useMemo(() => {
        const versions: LocalTrackSession[] = [
            ...dateSessions,
            ...currentSessions,
            ...unsentSessions.map((session) => ({ ...session, isUnsent: true })),
            ...(recording ? [getRecordedSession(recording)] : []),
        ];
        const sessionsById = new Map(versions.map((session) => [session.id, session]));
        return [...sessionsById.values()].sort((left, right) => compareTimestamps(left.startedAt, right.startedAt));
    }, [dateSessions, currentSessions, unsentSessions, recording]);
}

export function useActiveSessions(): LocalTrackSession[] {
    return useTrackSessions().filter((session) => session.state === 'active');
}

/** Returns a function that tests a session against the map's track filter. It follows the change of day. */
export function useFilterPredicate(): (session: TrackSession) => boolean {
    const filter = useTrackFilter();
    const nowMs = useNowMs(millisecondsInMinute);
    return (session) => matchesFilter(session, filter, nowMs);
}

/** Returns the machine that the user is driving. The progress of a session does not render the caller. */
export function useDrivenMachine(userId: string): Machine | undefined {
    const recordedSession = useRecordedSessionIdentity();
    const unsentSessions = useUnsentSessions();
    const isDriven = ({ id, driverId, state }: TrackSession): boolean =>
        driverId === userId && state === 'active' && !unsentSessions.some((unsent) => unsent.id === id);
    const machineId = useStore(
        useServices().tracks.currentSessions.store,
        (state) => Object.values(state.recordsById).find(isDriven)?.machineId,
    );
    return useMachine(recordedSession?.driverId === userId ? recordedSession.machineId : machineId);
}
