import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import { type PendingResponse, readIfModified } from '@api/httpClient';
import type { Collection } from '@api/schema';

import type { CoreServices } from '../core/coreServices';

interface PageVersion {
    etag: string | null;
    recordIds: string[];
    nextCursor?: string;
}

export interface CollectionState<Item> {
    recordsById: Record<string, Item>;
    /** False until the first fetch has completed on this phone. */
    isLoaded: boolean;
    pages: PageVersion[];
}

/** A complete local copy of one server list. A record keeps its identity for as long as its content is unchanged. */
export interface CachedCollection<Item> {
    name: Collection;
    store: StoreApi<CollectionState<Item>>;
    /** Stores a record from a socket event or a reply. */
    putRecord(record: Item): void;
    removeRecord(id: string): void;
}

interface CollectionOptions<Item> {
    name: Collection;
    /** Distinguishes the stores of several lists that are refreshed under one name. */
    storeName?: string;
    getId(record: Item): string;
    /** Requests one page. Pass headers on unchanged: they make the request conditional. */
    fetchPage(request: PageRequest): PendingResponse<{ items: Item[]; nextCursor?: string | null }>;
    /** If true, the list is empty for a user without a farm, and fetchPage is not called. */
    requiresFarm?: boolean;
    /** Identifies the query of fetchPage. A response to an earlier query is dropped, and null gives an empty list. */
    getQueryKey?(): string | null;
    /** Returns whether putRecord must ignore incoming, because replies and events can arrive out of order. */
    isOutdated?(incoming: Item, stored: Item): boolean;
}

interface PageRequest {
    /** Empty for a user without a farm. */
    farmId: string;
    cursor?: string;
    headers: Record<string, string>;
}

type Dependencies = Pick<CoreServices, 'cache' | 'sync' | 'profile'>;

export function createCachedCollection<Item>(
    { cache, sync, profile }: Dependencies,
    { name, storeName = name, getId, fetchPage, requiresFarm, getQueryKey, isOutdated }: CollectionOptions<Item>,
): CachedCollection<Item> {
    const store = cache.createStore<CollectionState<Item>>(storeName, { recordsById: {}, isLoaded: false, pages: [] });
    // A response may have been produced before these changes, so it must not undo them.
    const idsChangedDuringFetch = new Set<string>();

    async function loadPage(farmId: string, pages: PageVersion[], records: Map<string, Item>): Promise<PageVersion> {
        const { recordsById, pages: cachedPages } = store.getState();
        const cachedPage = cachedPages[pages.length] ?? { etag: null, recordIds: [] };
        const cachedItems = cachedPage.recordIds.flatMap((id) => recordsById[id] ?? []);
        const etag = cachedItems.length === cachedPage.recordIds.length ? cachedPage.etag : null;
        const cursor = pages.at(-1)?.nextCursor;
        const response = await readIfModified(etag, (headers) => fetchPage({ farmId, cursor, headers }));
        const items = response?.data.items ?? cachedItems;
        items.forEach((item) => records.set(getId(item), item));
        if (!response) return cachedPage;
        return { etag: response.etag, recordIds: items.map(getId), nextCursor: response.data.nextCursor ?? undefined };
    }

    function isKnownOlder(incoming: Item | undefined, stored: Item | undefined): boolean {
        return Boolean(incoming && stored && isOutdated?.(incoming, stored));
    }

    function storeFetchedRecords(records: Map<string, Item>, fetchedPages: PageVersion[]): void {
        const state = store.getState();
        const conflictingIds = [...idsChangedDuringFetch].filter(
            (id) => !isEqual(records.get(id), state.recordsById[id]),
        );
        const recordsById: Record<string, Item> = {};
        for (const id of [...records.keys(), ...conflictingIds]) {
            const stored = state.recordsById[id];
            const record = idsChangedDuringFetch.has(id) || isEqual(stored, records.get(id)) ? stored : records.get(id);
            if (record) recordsById[id] = record;
        }
        const nextState = {
            recordsById: isEqual(recordsById, state.recordsById) ? state.recordsById : recordsById,
            isLoaded: true,
            pages: invalidatePages(fetchedPages, conflictingIds),
        };
        if (!isEqual(nextState, state)) store.setState(nextState);
        // The ignored version of a record may be the newer one, which only another fetch can tell.
        const needsRefetch = conflictingIds.some((id) => !isKnownOlder(records.get(id), state.recordsById[id]));
        if (needsRefetch) void sync.refreshCollection(name);
    }

    sync.addFetcher(name, async () => {
        const farmId = profile.getFarmId();
        const queryKey = getQueryKey?.();
        const records = new Map<string, Item>();
        const pages: PageVersion[] = [];
        idsChangedDuringFetch.clear();
        let hasMorePages = (farmId !== null || !requiresFarm) && queryKey !== null;
        while (hasMorePages) {
            const page = await loadPage(farmId ?? '', pages, records);
            pages.push(page);
            hasMorePages = page.nextCursor !== undefined;
        }
        if (profile.getFarmId() === farmId && getQueryKey?.() === queryKey) storeFetchedRecords(records, pages);
        else void sync.refreshCollection(name);
    });

    return {
        name,
        store,
        putRecord(record) {
            const id = getId(record);
            const { recordsById, pages } = store.getState();
            const stored = recordsById[id];
            if (isEqual(record, stored) || isKnownOlder(record, stored)) return;
            idsChangedDuringFetch.add(id);
            store.setState({ recordsById: { ...recordsById, [id]: record }, pages: invalidatePages(pages, [id]) });
        },
        removeRecord(id) {
            idsChangedDuringFetch.add(id);
            const { [id]: removedRecord, ...recordsById } = store.getState().recordsById;
            if (removedRecord) store.setState({ recordsById });
        },
    };
}

/** Drops the ETag of each page that holds one of changedIds, because it no longer describes the local content. */
function invalidatePages(pages: PageVersion[], changedIds: string[]): PageVersion[] {
    return pages.map((page) => (changedIds.some((id) => page.recordIds.includes(id)) ? { ...page, etag: null } : page));
}
