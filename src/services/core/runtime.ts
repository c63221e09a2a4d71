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

export function createRuntime(core: CoreServices): Runtime {
    const { platform, cache, credentials, lifecycle, outbox, session, socket, sync } = core;
    let restoration: Promise<void> | undefined;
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
        if (!socket.isConnected()) reconnectSocket();
        void sync.synchronizeState();
        sendPendingChanges();
    }

    async function handleForegroundChange(isInForeground: boolean): Promise<void> {
        await (isInForeground ? lifecycle.enteredForeground : lifecycle.enteredBackground).emitEvent();
    }

    socket.addEventListener('collection:changed', ({ collection }) => sync.refreshCollection(collection));
    lifecycle.connected.addListener(resumeActivity);
    lifecycle.enteredForeground.addListener(resumeActivity);
    lifecycle.sessionStarted.addListener(resumeActivity);
    lifecycle.sessionEnding.addListener(socket.closeConnection);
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
            sync.cancelRetries();
            await lifecycle.disposed.emitEvent();
            await cache.flushChanges();
        },
    };
}
