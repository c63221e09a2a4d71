import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, ConnectionError, describeError, isPermanentError } from '@api/errors';
import type { Collection } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';

interface SynchronizerState {
    /** Why the latest fetch of a collection failed, as text for the user. */
    errorTexts: Partial<Record<Collection, string>>;
}

/** Brings cached collections up to date. Socket events only make the app faster; this makes it correct. */
export interface Synchronizer {
    store: StoreApi<SynchronizerState>;
    /** Adds a function that runs whenever the collection is refreshed, after those added earlier. */
    addFetcher(collection: Collection, fetchData: () => Promise<void>): void;
    /** Never rejects: a failure is recorded in the store and retried. */
    refreshCollection(collection: Collection): Promise<void>;
    /** Refreshes "me", on which the others depend, and then every other collection. Never rejects. */
    synchronizeState(): Promise<void>;
    cancelRetries(): void;
}

interface Dependencies {
    isSignedIn(): boolean;
    isConnected(): boolean;
}

interface Registration {
    fetchers: (() => Promise<void>)[];
    runFetchers(): Promise<void>;
    retryTimer?: ReturnType<typeof setTimeout>;
}

const RETRY_DELAY_MS = 15_000;

export function createSynchronizer({ isSignedIn, isConnected }: Dependencies): Synchronizer {
    const store = createStore<SynchronizerState>(() => ({ errorTexts: {} }));
    const registrations = new Map<Collection, Registration>();

    function setErrorText(collection: Collection, errorText: string | undefined): void {
        const { errorTexts } = store.getState();
        if (errorTexts[collection] !== errorText)
            store.setState({ errorTexts: { ...errorTexts, [collection]: errorText } });
    }

    async function fetchCollection(collection: Collection, registration: Registration): Promise<void> {
        clearTimeout(registration.retryTimer);
        if (!isSignedIn()) return;
        try {
            for (const fetchData of registration.fetchers) await fetchData();
            setErrorText(collection, undefined);
        } catch (error) {
            if (!(error instanceof ApiError || error instanceof ConnectionError)) {
                console.error(`Fetcher of collection "${collection}" failed`, error);
            }
            setErrorText(collection, isSignedIn() ? describeError(error) : undefined);
            // Without a connection, the next connect triggers the retry.
            if (isConnected() && !isPermanentError(error)) {
                registration.retryTimer = setTimeout(registration.runFetchers, RETRY_DELAY_MS);
            }
        }
    }

    async function refreshCollection(collection: Collection): Promise<void> {
        await registrations.get(collection)?.runFetchers();
    }

    return {
        store,
        addFetcher(collection, fetchData) {
            const registration: Registration = registrations.get(collection) ?? {
                fetchers: [],
                runFetchers: coalesceCalls(() => fetchCollection(collection, registration)),
            };
            registration.fetchers.push(fetchData);
            registrations.set(collection, registration);
        },
        refreshCollection,
        synchronizeState: coalesceCalls(async () => {
            await refreshCollection('me');
            await Promise.all(
                [...registrations.keys()].filter((collection) => collection !== 'me').map(refreshCollection),
            );
        }),
        cancelRetries: () => registrations.forEach(({ retryTimer }) => clearTimeout(retryTimer)),
    };
}
