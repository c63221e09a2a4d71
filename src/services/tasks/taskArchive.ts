import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { readResponse } from '@api/httpClient';
import type { Task } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import { type CachedPage, fetchNextPage, fetchPages, hasNextPage, type RequestPage } from './cachedPages';

interface ArchiveState {
    /** The pages of finished tasks that the user has scrolled through. They are not persisted. */
    pages: CachedPage<Task>[];
    /** The tasks that were opened while the collection lacked them. */
    openedTasks: Task[];
}

/** Holds tasks that are fetched on demand, because they are too old for the collection. */
export interface TaskArchive {
    store: StoreApi<ArchiveState>;
    /** Rejects with ApiError or ConnectionError. */
    loadNextPage(): Promise<void>;
    /** Rejects with ApiError or ConnectionError. */
    loadTask(taskId: string): Promise<void>;
    removeOpenedTasks(taskIds: string[]): void;
}

const PAGE_SIZE = 100;

export function createTaskArchive({ api, cache, sync }: CoreServices): TaskArchive {
    const store = cache.createStore<ArchiveState>(
        'taskArchive',
        { pages: [], openedTasks: [] },
        { selectPersistedState: ({ openedTasks }) => ({ openedTasks }) },
    );
    const pagesMutex = new Mutex();
    const requestPage: RequestPage<Task> = (cursor, headers) =>
        api.GET('/tasks', { params: { query: { filter: 'done', limit: PAGE_SIZE, cursor } }, headers });

    async function refreshPages(): Promise<void> {
        const cachedPages = store.getState().pages;
        const pages = await fetchPages(requestPage, cachedPages, cachedPages.length);
        if (!shallow(pages, cachedPages)) store.setState({ pages });
    }

    async function appendPage(): Promise<void> {
        const { pages } = store.getState();
        if (hasNextPage(pages)) store.setState({ pages: [...pages, await fetchNextPage(requestPage, pages)] });
    }

    sync.addFetcher('tasks', () => pagesMutex.runExclusive(refreshPages));

    return {
        store,
        loadNextPage: () => pagesMutex.runExclusive(appendPage),
        async loadTask(taskId) {
            const task = await readResponse(api.GET('/tasks/{id}', { params: { path: { id: taskId } } }));
            store.setState({ openedTasks: [...store.getState().openedTasks.filter(({ id }) => id !== taskId), task] });
        },
        removeOpenedTasks(taskIds) {
            const openedTasks = store.getState().openedTasks.filter(({ id }) => !taskIds.includes(id));
            if (openedTasks.length < store.getState().openedTasks.length) store.setState({ openedTasks });
        },
    };
}
