import { useServices } from '@hooks/useServices';
import { useShowOnMap } from '@hooks/useShowOnMap';
import { getRecordedChunks } from '@services/recording/recording';
import { decodeChunks } from '@services/tracks/chunks';
import type { Coordinates } from '@util/geo';

/** Returns a function that opens a track's sheet on the map and fits the camera to its line. */
export function useShowTrack(): (sessionId: string) => Promise<void> {
    const services = useServices();
    const { map, tracks } = services;
    const showOnMap = useShowOnMap();

    function getCoordinates(sessionId: string): Coordinates[] {
        const { recording } = services.recording.store.getState();
        const isRecordedHere = recording?.session.id === sessionId;
        return decodeChunks(isRecordedHere ? getRecordedChunks(recording) : tracks.lines.getLine(sessionId).chunks);
    }

    return async (sessionId) => {
        const cachedCoordinates = getCoordinates(sessionId);
        showOnMap({ kind: 'track', id: sessionId }, cachedCoordinates);
        if (cachedCoordinates.length > 0) return;

        const stopWatching = tracks.watchLine(sessionId);
        await tracks.refreshLine(sessionId);
        stopWatching();
        if (map.store.getState().selection?.id === sessionId) map.fitCoordinates(getCoordinates(sessionId));
    };
}
