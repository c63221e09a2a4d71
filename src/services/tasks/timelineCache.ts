import type { StoreApi } from 'zustand/vanilla';

import type { TaskEvent } from '@api/schema';

import type { Cache } from '../cache/cache';
import type { CachedPage } from './cachedPages';
import type { TaskArchive } from './taskArchive';
import { appendLocalEntries, type TimelineEntry } from './timelineEntries';

export interface Timeline {
    /** Empty until the first fetch. */
    pages: CachedPage<TaskEvent>[];
    /** The user's changes that the server confirmed after pages was fetched. */
    sentEntries: TimelineEntry[];
}

export interface TimelineCache {
    /** The keys of timelinesByTaskId are ordered from least to most recently written. */
    store: StoreApi<{ timelinesByTaskId: Record<string, Timeline> }>;
    getTimeline(taskId: string): Timeline;
    listTaskIds(): string[];
    updateTimeline(taskId: string, changes: Partial<Timeline>): void;
    removeTimelines(taskIds: string[]): void;
}

export const EMPTY_TIMELINE: Timeline = { pages: [], sentEntries: [] };

const MAX_TIMELINE_COUNT = 200;

export function listStoredEntries({ pages, sentEntries }: Timeline): TimelineEntry[] {
    const events = pages.flatMap((page) => page.items);
    return appendLocalEntries(events, sentEntries);
}

/** Returns the task version up to which the timeline has been fetched. */
export function getTimelineVersion({ pages }: Timeline): number {
    return pages.at(-1)?.items.at(-1)?.seq ?? 0;
}

/** An opened task of the archive is kept for as long as its timeline. */
export function createTimelineCache(cache: Cache, archive: TaskArchive): TimelineCache {
    const store: TimelineCache['store'] = cache.createStore('taskTimelines', { timelinesByTaskId: {} });

    const getTimeline = (taskId: string): Timeline => store.getState().timelinesByTaskId[taskId] ?? EMPTY_TIMELINE;
    const listTaskIds = (): string[] => Object.keys(store.getState().timelinesByTaskId);

    function omitTimelines(taskIds: string[]): Record<string, Timeline> {
        const entries = Object.entries(store.getState().timelinesByTaskId);
        return Object.fromEntries(entries.filter(([taskId]) => !taskIds.includes(taskId)));
    }

    function removeTimelines(taskIds: string[]): void {
        if (taskIds.length === 0) return;
        archive.removeOpenedTasks(taskIds);
        store.setState({ timelinesByTaskId: omitTimelines(taskIds) });
    }

    return {
        store,
        getTimeline,
        listTaskIds,
        removeTimelines,
        updateTimeline(taskId, changes) {
            const timeline = { ...getTimeline(taskId), ...changes };
            store.setState({ timelinesByTaskId: { ...omitTimelines([taskId]), [taskId]: timeline } });
            removeTimelines(listTaskIds().slice(0, -MAX_TIMELINE_COUNT));
        },
    };
}
