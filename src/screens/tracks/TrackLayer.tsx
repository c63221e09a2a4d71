import type { ReactElement } from 'react';

import type { TrackSession } from '@api/schema';
import { useSelectedMapItemId } from '@hooks/useMap';
import { useRecordedSessionIdentity } from '@hooks/useRecording';
import { useAreTracksShown, useFilterPredicate, useTrackSessions } from '@hooks/useTracks';

import TrackLine from './TrackLine';

/** The tracks on the map. It must be a descendant of MapView. */
export default function TrackLayer(): ReactElement[] {
    const sessions = useTrackSessions();
    const areTracksShown = useAreTracksShown();
    const matchesFilter = useFilterPredicate();
    const selectedTrackId = useSelectedMapItemId('track');
    const selectedMemberId = useSelectedMapItemId('member');
    const recordedSessionId = useRecordedSessionIdentity()?.id;

    const isVisible = (session: TrackSession): boolean =>
        (areTracksShown && matchesFilter(session)) ||
        session.id === recordedSessionId ||
        session.id === selectedTrackId ||
        (session.state === 'active' && session.driverId === selectedMemberId);

    return sessions
        .filter(isVisible)
        .map(({ id, machineId, state }) => (
            <TrackLine
                key={id}
                sessionId={id}
                machineId={machineId}
                isSelected={id === selectedTrackId}
                showsStart={id === (selectedTrackId ?? recordedSessionId)}
                showsEnd={id === selectedTrackId && state === 'ended'}
            />
        ));
}
