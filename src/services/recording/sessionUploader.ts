import { type ErrorTexts, hasErrorCode, isPermanentError } from '@api/errors';
import { type PendingResponse, readResponse } from '@api/httpClient';
import type { TrackSession, TrackSessionCreation } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { MachineService } from '../machines/machineService';
import type { ItemDescription } from '../outbox/command';
import type { OutboxItem } from '../outbox/outboxItem';
import type { TrackService } from '../tracks/trackService';
import type { RecordedPoint, SessionIdentity } from './recording';

export type EndedSession = TrackSession & { endedAt: string };

/** Sends the start, the points and the stop of this phone's sessions. */
export interface SessionUploader {
    /** Resolves to whether the server confirmed the session at once. Rejects if the server refused it. */
    requestStart(session: SessionIdentity): Promise<boolean>;
    enqueueStart(session: SessionIdentity): Promise<unknown>;
    enqueuePoints(sessionId: string, points: RecordedPoint[]): Promise<unknown>;
    enqueueStop(session: EndedSession): Promise<void>;
    hasUnsentItems(sessionId: string): boolean;
    /** Returns the sessions whose stop is among items. */
    getUnsentSessions(items: OutboxItem[]): EndedSession[];
}

interface Dependencies extends CoreServices {
    machines: MachineService;
    tracks: TrackService;
    /** Called whenever a queued start is refused with one of the codes of START_CONFLICT_TEXTS. */
    onStartConflict(sessionId: string, error: unknown): Promise<void>;
    /** Called when a queued start has been sent, or discarded by the user. */
    onStartRemoved(sessionId: string): Promise<void>;
}

export const START_CONFLICT_TEXTS: ErrorTexts = {
    machine_in_use: 'Machine already in use',
    machine_archived: 'This machine has been archived',
    driver_in_session: 'You are still driving on another phone',
};

// A driver waits for this before recording begins without confirmation.
const START_TIMEOUT_MS = 4000;
// Android ends a background task after 15 s.
const UPLOAD_TIMEOUT_MS = 10_000;
// A session starts only after the previous one has stopped.
const ORDER_KEY = 'trackSessions';

// The items of one session are listed as one change.
const describeTrack = (): ItemDescription => ({ title: 'Machine track' });

function createStartBody({ id, machineId, startedAt }: SessionIdentity): TrackSessionCreation {
    return { id, machineId, startedAt };
}

export function createSessionUploader(dependencies: Dependencies): SessionUploader {
    const { connectionStore, createApiClient, machines, outbox, tracks, onStartConflict, onStartRemoved } =
        dependencies;
    const startApi = createApiClient(START_TIMEOUT_MS);
    const api = createApiClient(UPLOAD_TIMEOUT_MS);

    const getItems = (): OutboxItem[] => outbox.store.getState().items;
    const isMachineStored = (id: string): boolean => id in machines.collection.store.getState().recordsById;

    async function storeReply(reply: PendingResponse<TrackSession>): Promise<void> {
        tracks.putSession(await readResponse(reply));
    }

    const startCommand = outbox.defineCommand<TrackSessionCreation>({
        entity: 'track.start',
        queue: 'trackBatches',
        describePayload: describeTrack,
        releasePayload: ({ id }) => onStartRemoved(id),
        async sendPayload(creation) {
            const endedAt = getUnsentSessions(getItems()).find(({ id }) => id === creation.id)?.endedAt;
            try {
                await storeReply(api.POST('/track-sessions', { body: { ...creation, endedAt } }));
            } catch (cause) {
                if (!hasErrorCode(cause, ...Object.keys(START_CONFLICT_TEXTS))) throw cause;
                await onStartConflict(creation.id, cause);
                // Not an ApiError, so the item is retried until the conflict is gone or the session has ended.
                throw new Error(`Active session ${creation.id} conflicts with the server's state`, { cause });
            }
        },
    });

    const pointsCommand = outbox.defineCommand<{ id: string; points: RecordedPoint[] }>({
        entity: 'track.points',
        queue: 'trackBatches',
        describePayload: describeTrack,
        sendPayload({ id, points }) {
            const body = {
                points: points.map(({ timestampMs, ...point }) => ({
                    ...point,
                    recordedAt: new Date(timestampMs).toISOString(),
                })),
            };
            return storeReply(api.POST('/track-sessions/{id}/points', { params: { path: { id } }, body }));
        },
    });

    const stopCommand = outbox.defineCommand<EndedSession>({
        entity: 'track.stop',
        queue: 'trackBatches',
        describePayload: describeTrack,
        sendPayload: ({ id, endedAt }) =>
            storeReply(api.POST('/track-sessions/{id}/stop', { params: { path: { id } }, body: { endedAt } })),
    });

    function getUnsentSessions(items: OutboxItem[]): EndedSession[] {
        return items.filter(stopCommand.matchesItem).map((item) => item.payload);
    }

    return {
        getUnsentSessions,
        hasUnsentItems: (sessionId) => getItems().some((item) => item.recordId === sessionId),
        async requestStart(session) {
            if (connectionStore.getState().isOffline || !isMachineStored(session.machineId)) return false;
            const hasUnsentStop = getUnsentSessions(getItems()).length > 0;
            try {
                await storeReply(startApi.POST('/track-sessions', { body: createStartBody(session) }));
                return true;
            } catch (error) {
                const isResolvedByOutbox = hasUnsentStop && hasErrorCode(error, 'driver_in_session');
                if (isPermanentError(error) && !isResolvedByOutbox) throw error;
                return false;
            }
        },
        enqueueStart: (session) =>
            startCommand.enqueueItem(createStartBody(session), {
                recordId: session.id,
                createsRecord: true,
                referencedIds: isMachineStored(session.machineId) ? [] : [session.machineId],
                orderKey: ORDER_KEY,
            }),
        enqueuePoints: (id, points) => pointsCommand.enqueueItem({ id, points }, { recordId: id }),
        async enqueueStop(session) {
            await stopCommand.enqueueItem(session, { recordId: session.id, orderKey: ORDER_KEY });
            // A start that is waiting after a conflict succeeds now.
            void outbox.retryImmediately();
        },
    };
}
