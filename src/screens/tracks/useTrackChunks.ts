import { useEffect, useMemo } from 'react';

import { useStore } from 'zustand';

import type { TrackChunk } from '@api/schema';
import { useServices } from '@hooks/useServices';
import { getRecordedChunks } from '@services/recording/recording';
import { EMPTY_LINE } from '@services/tracks/lineRepository';

/** Returns the non-empty chunks of a session's line, and keeps them current while the caller is mounted. */
export function useTrackChunks(sessionId: string): TrackChunk[] {
    const services = useServices();
    const { tracks } = services;
    const { chunks } = useStore(tracks.lines.store, (lines) => lines[sessionId] ?? EMPTY_LINE);
    const recording = useStore(services.recording.store, (state) =>
        state.recording?.session.id === sessionId ? state.recording : null,
    );
    const isRecordedHere = recording !== null;

    useEffect(() => (isRecordedHere ? undefined : tracks.watchLine(sessionId)), [tracks, sessionId, isRecordedHere]);

    return useMemo(
        () => (recording ? getRecordedChunks(recording) : chunks).filter((chunk) => chunk.polyline !== ''),
        [recording, chunks],
    );
}
