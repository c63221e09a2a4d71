import { Semaphore } from 'async-mutex';

import { readResponse } from '@api/httpClient';
import type { TrackSession } from '@api/schema';
import type { Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { LineRepository } from './lineRepository';

/** Keeps the lines that are on screen at the revision of their session. It fetches only the chunks that changed. */
export interface LineSynchronizer {
    watchLine(sessionId: string): Unsubscribe;
    /** Resolves once the line is current, if it is watched, or its fetch has failed. Never rejects. */
    refreshLine(sessionId: string): Promise<void>;
}

const MAX_PARALLEL_REQUESTS = 4;

export function createLineSynchronizer(
    { api, lifecycle, outbox, sync }: CoreServices,
    lines: LineRepository,
    getSession: (id: string) => TrackSession | undefined,
): LineSynchronizer {
    const watches = new Set<{ sessionId: string }>();
    const requestSemaphore = new Semaphore(MAX_PARALLEL_REQUESTS);

    function getOutdatedSessionIds(): string[] {
        const watchedIds = new Set([...watches].map((watch) => watch.sessionId));
        return [...watchedIds].filter((id) => lines.getLine(id).revision < (getSession(id)?.revision ?? 0));
    }

    async function fetchLine(id: string): Promise<void> {
        const params = { path: { id }, query: { sinceRevision: lines.getLine(id).revision } };
        await lines.applyUpdate(id, await readResponse(api.GET('/track-sessions/{id}/line', { params })));
    }

    async function refreshLine(sessionId: string): Promise<void> {
        await lines.restoreLines();
        if (getOutdatedSessionIds().includes(sessionId)) await sync.refreshCollection('trackSessions');
    }

    function isUnused(sessionId: string): boolean {
        return !getSession(sessionId) && !outbox.store.getState().items.some((item) => item.recordId === sessionId);
    }

    sync.addFetcher('trackSessions', async () => {
        await lines.removeLines(isUnused);
        await Promise.all(getOutdatedSessionIds().map((id) => requestSemaphore.runExclusive(() => fetchLine(id))));
    });
    lifecycle.sessionEnding.addListener(() => lines.removeLines(() => true));
    lifecycle.membershipEnding.addListener(() => lines.removeLines(() => true));

    return {
        refreshLine,
        watchLine(sessionId) {
            const watch = { sessionId };
            watches.add(watch);
            void refreshLine(sessionId);
            return () => void watches.delete(watch);
        },
    };
}
