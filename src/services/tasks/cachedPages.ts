import { type PendingResponse, readIfModified } from '@api/httpClient';

interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export interface CachedPage<Item> extends Page<Item> {
    etag: string | null;
}

export type RequestPage<Item> = (
    cursor: string | undefined,
    headers: Record<string, string>,
) => PendingResponse<Page<Item>>;

export function hasNextPage(pages: CachedPage<unknown>[]): boolean {
    return pages.at(-1)?.nextCursor !== null;
}

/** Fetches the page that follows previousPages. It resolves to cachedPage if that is unchanged. */
export async function fetchNextPage<Item>(
    requestPage: RequestPage<Item>,
    previousPages: CachedPage<Item>[],
    cachedPage: CachedPage<Item> = { items: [], nextCursor: null, etag: null },
): Promise<CachedPage<Item>> {
    const cursor = previousPages.at(-1)?.nextCursor ?? undefined;
    const response = await readIfModified(cachedPage.etag, (headers) => requestPage(cursor, headers));
    return response ? { ...response.data, etag: response.etag } : cachedPage;
}

/** Fetches a list from its start, and transfers only the pages that differ from cachedPages. */
export async function fetchPages<Item>(
    requestPage: RequestPage<Item>,
    cachedPages: CachedPage<Item>[],
    maxPageCount: number = Infinity,
): Promise<CachedPage<Item>[]> {
    const pages: CachedPage<Item>[] = [];
    while (pages.length < maxPageCount && hasNextPage(pages)) {
        pages.push(await fetchNextPage(requestPage, pages, cachedPages[pages.length]));
    }
    return pages;
}
