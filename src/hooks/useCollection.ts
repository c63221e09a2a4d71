import { useMemo } from 'react';

import { useStore } from 'zustand';

import type { CachedCollection } from '@services/sync/cachedCollection';

import { useServices } from './useServices';

export interface LoadState {
    /** False until there is something to show, from the cache or the server. */
    isLoaded: boolean;
    errorText?: string;
    refreshData(): Promise<void>;
}

/** Returns the cached records in no particular order, without pending changes. */
export function useRecords<Item>(collection: CachedCollection<Item>): Item[] {
    const recordsById = useStore(collection.store, (state) => state.recordsById);
    return useMemo(() => Object.values(recordsById), [recordsById]);
}

/** Returns one cached record. Changes to other records do not render the caller. */
export function useRecord<Item>(collection: CachedCollection<Item>, id: string | null | undefined): Item | undefined {
    return useStore(collection.store, (state) => (id ? state.recordsById[id] : undefined));
}

export function useLoadState<Item>({ name, store }: CachedCollection<Item>): LoadState {
    const { sync } = useServices();
    const isLoaded = useStore(store, (state) => state.isLoaded);
    const errorText = useStore(sync.store, (state) => state.errorTexts[name]);
    return { isLoaded, errorText, refreshData: () => sync.refreshCollection(name) };
}
