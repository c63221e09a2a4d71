import type { Task } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import { type CachedCollection, type CollectionState, createCachedCollection } from '../sync/cachedCollection';

export const RECENT_FINISHED_TASK_COUNT = 50;

const UNFINISHED_PAGE_SIZE = 500;
/** A cursor of the phone's own, which continues the list of unfinished tasks with one page of finished tasks. */
const FINISHED_PAGE_CURSOR = 'finished';

/** Holds every unfinished task that the user can see, and the most recently finished ones. */
export function createTaskCollection(core: CoreServices): CachedCollection<Task> {
    return createCachedCollection<Task>(core, {
        name: 'tasks',
        getId: (task) => task.id,
        isOutdated: (incoming, stored) => incoming.version < stored.version,
        async fetchPage({ cursor, headers }) {
            const isFinishedPage = cursor === FINISHED_PAGE_CURSOR;
            const query = isFinishedPage
                ? ({ filter: 'done', limit: RECENT_FINISHED_TASK_COUNT } as const)
                : ({ filter: 'all', limit: UNFINISHED_PAGE_SIZE, cursor } as const);
            const result = await core.api.GET('/tasks', { params: { query }, headers });
            const nextCursor = isFinishedPage ? null : (result.data?.nextCursor ?? FINISHED_PAGE_CURSOR);
            return { ...result, data: result.data && { items: result.data.items, nextCursor } };
        },
    });
}

/** Returns whether the server may have finished tasks that are too old for the collection. */
export function isFinishedPageFull({ pages }: CollectionState<Task>): boolean {
    return pages.at(-1)?.recordIds.length === RECENT_FINISHED_TASK_COUNT;
}
