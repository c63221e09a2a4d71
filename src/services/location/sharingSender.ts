import type { StoreApi } from 'zustand/vanilla';

import { ConnectionError, hasErrorCode, isPermanentError } from '@api/errors';
import { readResponse } from '@api/httpClient';
import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';
import type { TeamService } from '../team/teamService';
import type { SharingState } from './sharingState';

/** Sends the latest switch value and then the newest fix, one request at a time. */
export interface SharingSender {
    /** Does nothing during the delay after a failed attempt. It needs no timer. */
    sendDueChanges(): Promise<void>;
    sendImmediately(): Promise<void>;
}

interface Dependencies extends CoreServices {
    team: TeamService;
    store: StoreApi<SharingState>;
    /** The server accepts no fixes from this phone: another phone took over, or the user is no longer a member. */
    onRefusal(): Promise<void>;
}

// Android ends a background job after 15 s.
const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 5000;

export function createSharingSender(dependencies: Dependencies): SharingSender {
    const { socket, isSocketReliable, clock, lifecycle, outbox, profile, team, store, onRefusal } = dependencies;
    const api = dependencies.createApiClient(REQUEST_TIMEOUT_MS);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let wasServerUnreachable = false;

    async function sendSwitch(): Promise<void> {
        const { isSwitchPending, isSharingOn } = store.getState();
        if (!isSwitchPending) return;
        await readResponse(api.PUT('/me/sharing', { body: { sharingOn: isSharingOn } }));
        if (store.getState().isSharingOn === isSharingOn) store.setState({ isSwitchPending: false });
    }

    async function sendFix(): Promise<void> {
        const { fix, isFixPending, isSwitchPending } = store.getState();
        const membership = profile.store.getState().me?.membership;
        if (!fix || !isFixPending || isSwitchPending || !membership) return;
        const update = {
            lat: fix.lat,
            lng: fix.lng,
            accuracyM: fix.accuracyM ?? 0,
            speedMps: fix.speedMps,
            recordedAt: new Date(fix.timestampMs + clock.getOffsetMs()).toISOString(),
        };
        if (isSocketReliable()) await socket.emitEvent('location:update', update);
        else await readResponse(api.POST('/locations', { body: update }));
        // In the background, this can be the only sign that the connection has returned.
        if (wasServerUnreachable) void outbox.retryImmediately();
        wasServerUnreachable = false;
        if (store.getState().fix !== fix) return;
        store.setState({ isFixPending: false });
        // The server does not echo a fix to the socket that sent it.
        team.fixes.putRecord({ ...update, userId: membership.userId, farmId: membership.farmId });
    }

    async function attemptRequest(sendRequest: () => Promise<void>): Promise<void> {
        try {
            await sendRequest();
        } catch (error) {
            wasServerUnreachable ||= error instanceof ConnectionError;
            // A sharing_off reply is outdated if the user has used the switch since the request.
            const isSharingOff = hasErrorCode(error, 'sharing_off') && !store.getState().isSwitchPending;
            if (isSharingOff || hasErrorCode(error, 'forbidden')) await onRefusal();
            else if (isPermanentError(error)) store.setState({ isFixPending: false });
            else scheduleRetry();
        }
    }

    function scheduleRetry(): void {
        store.setState({ nextAttemptAtMs: Date.now() + RETRY_DELAY_MS });
        // Without a connection, the next connect or reading triggers the retry.
        if (socket.isConnected()) retryTimer = setTimeout(sendImmediately, RETRY_DELAY_MS);
    }

    const sendImmediately = coalesceCalls(async () => {
        clearTimeout(retryTimer);
        await attemptRequest(sendSwitch);
        await attemptRequest(sendFix);
    });

    // The senders of these events wait for their listeners, and must not wait for a request.
    for (const event of [lifecycle.restored, lifecycle.connected, lifecycle.enteredForeground]) {
        event.addListener(() => void sendImmediately());
    }
    lifecycle.periodicTaskStarted.addListener(sendImmediately);
    lifecycle.disposed.addListener(() => clearTimeout(retryTimer));

    return {
        sendImmediately,
        async sendDueChanges() {
            if (Date.now() >= store.getState().nextAttemptAtMs) await sendImmediately();
        },
    };
}
