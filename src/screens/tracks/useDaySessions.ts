import { useEffect, useEffectEvent, useState } from 'react';

import { millisecondsInMinute } from 'date-fns/constants';

import { useIsOffline } from '@hooks/useIsOffline';
import { useNowMs } from '@hooks/useNowMs';
import { useServices } from '@hooks/useServices';
import { type LocalTrackSession, useFilterPredicate, useTrackFilter, useTrackSessions } from '@hooks/useTracks';
import { getDayInterval } from '@services/tracks/trackFilter';

/** Returns the share of the session's duration that lies before timestamp, from 0 to 1. */
function getElapsedShare({ startedAt, endedAt }: LocalTrackSession, timestamp: string, nowMs: number): number {
    const elapsedMs = Date.parse(timestamp) - Date.parse(startedAt);
    const durationMs = (endedAt === null ? nowMs : Date.parse(endedAt)) - Date.parse(startedAt);
    return elapsedMs <= 0 ? 0 : elapsedMs / Math.max(elapsedMs, durationMs);
}

/** The key changes when a session's last points arrive. */
function getDistanceKey({ id, endedAt, isUnsent }: LocalTrackSession, midnight: string): string {
    return [id, endedAt, isUnsent, midnight].join();
}

/** Returns the sessions of the map's track filter. For a day, distanceM is the part that was driven on that day. */
export function useDaySessions(): LocalTrackSession[] {
    const { tracks } = useServices();
    const filter = useTrackFilter();
    const nowMs = useNowMs(millisecondsInMinute);
    const isOffline = useIsOffline();
    const sessions = useTrackSessions().filter(useFilterPredicate());
    const [distancesByKey, setDistancesByKey] = useState<Record<string, number>>({});
    const { from, to } = getDayInterval(filter.mode === 'date' ? filter.dayMs : nowMs);

    const crossings = sessions
        .filter((session) => !session.isUnsent)
        .flatMap((session) =>
            [from, to].map((midnight) => ({ session, midnight, key: getDistanceKey(session, midnight) })),
        )
        .filter(({ session, midnight }) => ![0, 1].includes(getElapsedShare(session, midnight, nowMs)));
    const crossingKeys = crossings.map(({ key }) => key).join();

    // A failed request leaves the estimate in place.
    const fetchDistances = useEffectEvent(() =>
        Promise.allSettled(
            crossings.map(async ({ session, midnight, key }) => {
                const distanceM = await tracks.fetchDistanceAt(session.id, midnight);
                setDistancesByKey((previous) => ({ ...previous, [key]: distanceM }));
            }),
        ),
    );
    useEffect(() => void fetchDistances(), [crossingKeys, isOffline]);

    function getDistanceAt(session: LocalTrackSession, midnight: string): number {
        const estimateM = session.distanceM * getElapsedShare(session, midnight, nowMs);
        return distancesByKey[getDistanceKey(session, midnight)] ?? estimateM;
    }

    if (filter.mode === 'active') return sessions;
    return sessions.map((session) => ({
        ...session,
        distanceM: Math.max(0, getDistanceAt(session, to) - getDistanceAt(session, from)),
    }));
}
