import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageError } from '@api/errors';
import type { KeyValueStorage } from '@platform/storage';

import type { OutboxItem } from './outboxItem';

export interface OutboxState {
    /** In sequence order. */
    items: OutboxItem[];
}

/** Holds the outbox items in memory and in storage, each under its own key. */
export interface ItemRepository {
    store: StoreApi<OutboxState>;
    getItems(): OutboxItem[];
    restoreItems(): Promise<void>;
    /** Stores the item, and only then shows it. Rejects with StorageError. */
    appendItem(item: Omit<OutboxItem, 'sequence'>): Promise<void>;
    /** Applies changes to the matching items at once, and then stores them. */
    updateItems(isMatch: (item: OutboxItem) => boolean, changes: Partial<OutboxItem>): Promise<void>;
    /** Hides the items at once. They leave the storage after precondition has resolved. */
    removeItems(items: OutboxItem[], precondition?: Promise<void>): Promise<void>;
}

const KEY_PREFIX = 'outbox/';

/** Returns null for a damaged value, which must not keep the app from starting. */
function parseItem(key: string, value: string): OutboxItem | null {
    try {
        return JSON.parse(value);
    } catch (error) {
        console.warn(`Stored outbox item "${key}" is not valid JSON`, error);
        return null;
    }
}

export function createItemRepository(storage: KeyValueStorage): ItemRepository {
    const store = createStore<OutboxState>(() => ({ items: [] }));
    const writeMutex = new Mutex();
    // A key stays here after a failed removal, so that the next removal includes it.
    const obsoleteKeys = new Set<string>();
    let lastSequence = 0;

    const getItems = (): OutboxItem[] => store.getState().items;

    function writeItems(items: OutboxItem[]): Promise<void> {
        return storage.writeEntries(items.map((item) => [KEY_PREFIX + item.id, JSON.stringify(item)]));
    }

    return {
        store,
        getItems,
        async restoreItems() {
            const items = (await storage.readEntries(KEY_PREFIX))
                .flatMap(([key, value]) => parseItem(key, value) ?? [])
                .sort((left, right) => left.sequence - right.sequence);
            lastSequence = items.at(-1)?.sequence ?? 0;
            store.setState({ items });
        },
        appendItem: (newItem) =>
            writeMutex.runExclusive(async () => {
                lastSequence += 1;
                const item = { ...newItem, sequence: lastSequence };
                await writeItems([item]).catch((cause: unknown) => Promise.reject(new StorageError(cause)));
                store.setState({ items: [...getItems(), item] });
            }),
        async updateItems(isMatch, changes) {
            const ids = new Set(
                getItems()
                    .filter(isMatch)
                    .map(({ id }) => id),
            );
            if (ids.size === 0) return;
            store.setState({ items: getItems().map((item) => (ids.has(item.id) ? { ...item, ...changes } : item)) });
            await writeMutex
                .runExclusive(() => writeItems(getItems().filter(({ id }) => ids.has(id))))
                // The stored item is still complete; only its retry state is out of date.
                .catch((error: unknown) => console.warn('Outbox update was not stored', error));
        },
        async removeItems(items, precondition) {
            const ids = new Set(items.map(({ id }) => id));
            store.setState({ items: getItems().filter(({ id }) => !ids.has(id)) });
            await precondition;
            await writeMutex.runExclusive(async () => {
                ids.forEach((id) => obsoleteKeys.add(KEY_PREFIX + id));
                await storage.removeEntries([...obsoleteKeys]);
                obsoleteKeys.clear();
            });
        },
    };
}
