import type { StoreApi } from 'zustand/vanilla';

import { readResponse } from '@api/httpClient';
import type { TrackSession } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';
import { createLineRepository, type LineRepository } from './lineRepository';
import { createLineSynchronizer, type LineSynchronizer } from './lineSynchronizer';
import { getDayInterval, matchesFilter, type TrackFilter } from './trackFilter';

interface FilterState {
    areTracksShown: boolean;
    filter: TrackFilter;
}

/** The farm's machine sessions and their lines. */
export interface TrackService extends LineSynchronizer {
    /** The sessions that are active or ended today. */
    currentSessions: CachedCollection<TrackSession>;
    /** The sessions of the chosen date, while the filter has one. */
    dateSessions: CachedCollection<TrackSession>;
    lines: LineRepository;
    filterStore: StoreApi<FilterState>;
    setTracksShown(areTracksShown: boolean): void;
    setFilter(filter: TrackFilter): void;
    getSession(id: string): TrackSession | undefined;
    /** Stores a session from a reply or a socket event. */
    putSession(session: TrackSession): void;
    /** Returns the distance that a session had covered at timestamp. It needs a connection. */
    fetchDistanceAt(id: string, timestamp: string): Promise<number>;
    /** Ends a session that another phone is recording. It needs a connection. */
    endSession(id: string): Promise<void>;
}

export function createTrackService(core: CoreServices): TrackService {
    const { api, cache, clock, socket, sync } = core;
    const filterStore = cache.createStore<FilterState>('trackFilter', {
        areTracksShown: false,
        filter: { mode: 'today' },
    });

    function createSessionCollection(
        storeName: string,
        getInterval: () => { from: string; to?: string } | null,
    ): CachedCollection<TrackSession> {
        return createCachedCollection<TrackSession>(core, {
            name: 'trackSessions',
            storeName,
            requiresFarm: true,
            getQueryKey: () => getInterval()?.from ?? null,
            getId: (session) => session.id,
            isOutdated: (incoming, stored) => incoming.revision <= stored.revision,
            fetchPage({ farmId, cursor, headers }) {
                const params = { path: { farmId }, query: { ...getInterval(), cursor } };
                return api.GET('/farms/{farmId}/track-sessions', { params, headers });
            },
        });
    }

    const currentSessions = createSessionCollection('currentTrackSessions', () => ({
        from: getDayInterval(clock.getNowMs()).from,
    }));
    const dateSessions = createSessionCollection('dateTrackSessions', () => {
        const { filter } = filterStore.getState();
        return filter.mode === 'date' ? getDayInterval(filter.dayMs) : null;
    });
    const lines = createLineRepository(core.platform.storage);
    const lineSynchronizer = createLineSynchronizer(core, lines, getSession);

    function getSession(id: string): TrackSession | undefined {
        return currentSessions.store.getState().recordsById[id] ?? dateSessions.store.getState().recordsById[id];
    }

    function putSession(session: TrackSession): void {
        const { filter } = filterStore.getState();
        currentSessions.putRecord(session);
        if (filter.mode === 'date' && matchesFilter(session, filter, clock.getNowMs())) dateSessions.putRecord(session);
    }

    socket.addEventListener('track:changed', async ({ session, line }) => {
        putSession(session);
        await lines.applyUpdate(session.id, line);
        await lineSynchronizer.refreshLine(session.id);
    });

    return {
        ...lineSynchronizer,
        currentSessions,
        dateSessions,
        lines,
        filterStore,
        getSession,
        putSession,
        setTracksShown: (areTracksShown) => filterStore.setState({ areTracksShown, filter: { mode: 'today' } }),
        setFilter(filter) {
            filterStore.setState({ filter });
            if (filter.mode !== 'date') return;
            dateSessions.store.setState(dateSessions.store.getInitialState());
            void sync.refreshCollection('trackSessions');
        },
        async fetchDistanceAt(id, timestamp) {
            const params = { path: { id }, query: { at: timestamp } };
            return (await readResponse(api.GET('/track-sessions/{id}/distance', { params }))).distanceM;
        },
        async endSession(id) {
            const request = { params: { path: { id } }, body: { endedAt: clock.getTimestamp() } };
            putSession(await readResponse(api.POST('/track-sessions/{id}/stop', request)));
        },
    };
}
