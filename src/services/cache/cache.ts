import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@platform/storage';
import { coalesceCalls } from '@util/coalesceCalls';

import { splitIntoChunks } from './chunks';

/** When a store is reset: "farm" on leaving the farm or signing out, "account" on signing out, "device" never. */
type CacheScope = 'farm' | 'account' | 'device';

interface StoreOptions<State> {
    /** Defaults to "farm". */
    scope?: CacheScope;
    /** Bounds or omits parts of the state before it is written. */
    selectPersistedState?(state: State): Partial<State>;
}

/** Zustand stores whose state is written to storage shortly after it changes. */
export interface Cache {
    createStore<State extends object>(
        name: string,
        initialState: State,
        options?: StoreOptions<State>,
    ): StoreApi<State>;
    restoreStores(): Promise<void>;
    /** Writes all changes now. Rejects if the storage does. */
    flushChanges(): Promise<void>;
    resetStores(...scopes: CacheScope[]): Promise<void>;
}

interface CacheEntry {
    name: string;
    scope: CacheScope;
    storedKeys: string[];
    serializeState(): string;
    restoreState(serializedState: string): void;
    resetState(): void;
}

const KEY_PREFIX = 'cache/';
const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 1000;

function getChunkKey(entry: CacheEntry, chunkIndex: number): string {
    return `${KEY_PREFIX}${entry.name}/${chunkIndex}`;
}

export function createCache(storage: KeyValueStorage): Cache {
    const entries: CacheEntry[] = [];
    const changedEntries = new Set<CacheEntry>();
    let writeTimer: ReturnType<typeof setTimeout> | undefined;

    async function writeEntry(entry: CacheEntry): Promise<void> {
        const chunks = splitIntoChunks(entry.serializeState());
        await storage.writeEntries(chunks.map((chunk, index) => [getChunkKey(entry, index), chunk]));
        await storage.removeEntries(entry.storedKeys.slice(chunks.length));
        entry.storedKeys = chunks.map((_, index) => getChunkKey(entry, index));
    }

    const flushChanges = coalesceCalls(async () => {
        clearTimeout(writeTimer);
        writeTimer = undefined;
        const errors: unknown[] = [];
        for (const entry of [...changedEntries]) {
            changedEntries.delete(entry);
            await writeEntry(entry).catch((error: unknown) => {
                changedEntries.add(entry);
                errors.push(error);
            });
        }
        if (errors.length > 0) throw errors[0];
    });

    function scheduleWrite(entry: CacheEntry): void {
        changedEntries.add(entry);
        writeTimer ??= setTimeout(
            () => flushChanges().catch((error: unknown) => console.warn('Cache write failed', error)),
            WRITE_DELAY_MS,
        );
    }

    function restoreEntry(entry: CacheEntry, storedValues: Map<string, string>): void {
        entry.storedKeys = [];
        for (let index = 0; storedValues.has(getChunkKey(entry, index)); index += 1) {
            entry.storedKeys.push(getChunkKey(entry, index));
        }
        if (entry.storedKeys.length === 0) return;
        try {
            entry.restoreState(entry.storedKeys.map((key) => storedValues.get(key)).join(''));
            changedEntries.delete(entry);
        } catch (error) {
            // The app was killed between two chunks of a large store. Its content is fetched again.
            console.warn(`Cached store "${entry.name}" is incomplete`, error);
        }
    }

    return {
        createStore(name, initialState, { scope = 'farm', selectPersistedState } = {}) {
            const store = createStore(() => initialState);
            const entry: CacheEntry = {
                name,
                scope,
                storedKeys: [],
                serializeState() {
                    const state = selectPersistedState?.(store.getState()) ?? store.getState();
                    return JSON.stringify({ formatVersion: FORMAT_VERSION, state });
                },
                restoreState: (serializedState) => store.setState(JSON.parse(serializedState).state),
                resetState: () => store.setState({ ...initialState }, true),
            };
            entries.push(entry);
            store.subscribe(() => scheduleWrite(entry));
            return store;
        },
        async restoreStores() {
            const storedValues = new Map(await storage.readEntries(KEY_PREFIX));
            entries.forEach((entry) => restoreEntry(entry, storedValues));
        },
        flushChanges,
        resetStores(...scopes) {
            entries.filter((entry) => scopes.includes(entry.scope)).forEach((entry) => entry.resetState());
            return flushChanges();
        },
    };
}
