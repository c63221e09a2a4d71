import type { Unsubscribe } from '@util/emitter';

import type { CoreServices } from './coreServices';

/** Starts the services and drives them from the state of the app and the network. */
export interface Runtime {
    /** Loads the stored state once. A background task awaits this and needs nothing else. It can be retried. */
    restoreState(): Promise<void>;
    /** Restores the state, then connects and follows the app's state. The root component calls it. */
    startServices(): Promise<void>;
    disposeServices(): Promise<void>;
}

/** After this long without a socket, for example on a network that blocks WebSockets, HTTP is tried alone. */
export const CONNECT_WAIT_MS = 4000;

export function createRuntime(core: CoreServices): Runtime {
    const { platform, cache, credentials, lifecycle, outbox, session, socket, sync } = core;
    let restoration: Promise<void> | undefined;
    let synchronizationTimer: ReturnType<typeof setTimeout> | undefined;
    let subscriptions: Unsubscribe[] | undefined;

    async function loadStoredState(): Promise<void> {
        await credentials.restoreTokens();
        await Promise.all([cache.restoreStores(), outbox.restoreItems()]);
        await lifecycle.restored.emitEvent();
    }

    function restoreState(): Promise<void> {
        restoration ??= loadStoredState().catch((error: unknown) => {
            restoration = undefined;
            throw error;
        });
        return restoration;
    }

    function sendPendingChanges(): void {
        void session.revokeEndedSessions();
        void outbox.retryImmediately();
    }

    function reconnectSocket(): void {
        const token = credentials.getToken();
        if (token) socket.openConnection(token);
    }

    function resumeActivity(): void {
        clearTimeout(synchronizationTimer);
        if (!socket.isConnected()) reconnectSocket();
        void sync.synchronizeState();
        sendPendingChanges();
    }

    /** Leaves the resynchronization to the connect, which would repeat one that started earlier. */
    function resumeInForeground(): void {
        if (socket.isConnected()) return resumeActivity();
        clearTimeout(synchronizationTimer);
        synchronizationTimer = setTimeout(sync.synchronizeState, CONNECT_WAIT_MS);
        reconnectSocket();
        sendPendingChanges();
    }

    async function handleForegroundChange(isInForeground: boolean): Promise<void> {
        await (isInForeground ? lifecycle.enteredForeground : lifecycle.enteredBackground).emitEvent();
    }

    socket.addEventListener('collection:changed', ({ collection }) => sync.refreshCollection(collection));
    lifecycle.connected.addListener(resumeActivity);
    lifecycle.enteredForeground.addListener(resumeInForeground);
    lifecycle.sessionStarted.addListener(resumeActivity);
    lifecycle.sessionEnding.addListener(socket.closeConnection);
    lifecycle.periodicTaskStarted.addListener(outbox.sendDueItems);
    lifecycle.enteredBackground.addListener(outbox.releaseHeldItems);
    lifecycle.enteredBackground.addListener(cache.flushChanges);

    return {
        restoreState,
        async startServices() {
            await restoreState();
            subscriptions ??= [
                platform.device.addForegroundListener(handleForegroundChange),
                // A socket that was opened on the previous network would only fail at its next heartbeat.
                platform.network.addChangeListener(reconnectSocket),
                platform.network.addChangeListener(sendPendingChanges),
            ];
            if (platform.device.isInForeground()) void handleForegroundChange(true);
        },
        async disposeServices() {
            subscriptions?.forEach((unsubscribe) => unsubscribe());
            socket.closeConnection();
            outbox.stopSending();
            clearTimeout(synchronizationTimer);
            sync.cancelRetries();
            await lifecycle.disposed.emitEvent();
            await cache.flushChanges();
        },
    };
}
