import { createStore, type StoreApi } from 'zustand/vanilla';

import { createHttpClient, type HttpClient } from '@api/httpClient';
import { createSocketClient, type SocketClient } from '@api/socketClient';
import type { AppPlatform } from '@platform/AppPlatform';

import { type Cache, createCache } from '../cache/cache';
import { createOutbox, type Outbox } from '../outbox/outbox';
import { createCredentials, type Credentials } from '../session/credentials';
import { createProfileService, type ProfileService } from '../session/profileService';
import { createSessionService, type SessionService } from '../session/sessionService';
import { createSynchronizer, type Synchronizer } from '../sync/synchronizer';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createNotices, type Notices } from './notices';
import { createServerClock, type ServerClock } from './serverClock';

/** What every feature's service is built from. */
export interface CoreServices {
    platform: AppPlatform;
    api: HttpClient;
    /** Returns a client like api with another timeout, for uploads and background tasks. */
    createApiClient(timeoutMs: number): HttpClient;
    socket: SocketClient;
    /** False in the background, where Android suspends the timers that would detect a dead connection. */
    isSocketReliable(): boolean;
    /** isOffline is true from a failed connection attempt until the socket connects. */
    connectionStore: StoreApi<{ isOffline: boolean }>;
    cache: Cache;
    clock: ServerClock;
    credentials: Credentials;
    lifecycle: Lifecycle;
    notices: Notices;
    outbox: Outbox;
    profile: ProfileService;
    session: SessionService;
    sync: Synchronizer;
}

const UNAUTHORIZED = 401;

export function createCoreServices(platform: AppPlatform): CoreServices {
    const { network, storage, device } = platform;
    const lifecycle = createLifecycle();
    const notices = createNotices();
    const cache = createCache(storage);
    const clock = createServerClock(cache);
    const credentials = createCredentials(platform);
    const connectionStore = createStore(() => ({ isOffline: false }));
    const isSignedIn = (): boolean => credentials.getToken() !== null;

    function createApiClient(timeoutMs?: number): HttpClient {
        return createHttpClient({
            network,
            timeoutMs,
            getToken: credentials.getToken,
            onResponse(response, sentAtMs) {
                clock.recordResponse(response, sentAtMs);
                if (response.status === UNAUTHORIZED) void session.expireSession();
            },
        });
    }

    const api = createApiClient();
    const socket = createSocketClient({
        network,
        onConnect() {
            connectionStore.setState({ isOffline: false });
            void lifecycle.connected.emitEvent();
        },
        onConnectFailure: () => connectionStore.setState({ isOffline: true }),
        onUnauthorized: () => void session.expireSession(),
    });
    const sync = createSynchronizer({ isSignedIn, isConnected: socket.isConnected });
    const profile = createProfileService({ api, cache, sync, lifecycle });
    const outbox = createOutbox({
        storage,
        cache,
        generateId: device.generateId,
        getTimestamp: clock.getTimestamp,
        getUserId: profile.getUserId,
        isSignedIn,
    });
    const session = createSessionService({ platform, api, cache, credentials, profile, outbox, lifecycle });

    return {
        platform,
        api,
        createApiClient,
        socket,
        isSocketReliable: () => socket.isConnected() && device.isInForeground(),
        connectionStore,
        cache,
        clock,
        credentials,
        lifecycle,
        notices,
        outbox,
        profile,
        session,
        sync,
    };
}
