import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError, hasErrorCode } from '@api/errors';
import type { Task } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';
import type { Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { CachedCollection } from '../sync/cachedCollection';
import { fetchPages } from './cachedPages';
import type { TaskArchive } from './taskArchive';
import { listTaskChangeItems } from './taskChange';
import { isUnfinishedTaskOf } from './taskRules';
import { sortByDueTime } from './taskSections';
import { createTimelineCache, getTimelineVersion, type TimelineCache } from './timelineCache';
import type { TimelineEntry } from './timelineEntries';

export interface TimelineFailure {
    errorText: string;
    isTaskUnavailable: boolean;
}

/** Keeps the timelines of opened tasks and of the user's most urgent tasks current, so that they can be read offline. */
export interface TaskTimelines {
    store: TimelineCache['store'];
    /** Why the latest fetch of a timeline failed, by task id. */
    failureStore: StoreApi<Record<string, TimelineFailure | undefined>>;
    /** Fetches the timeline now and on each synchronization, until the returned function is called. */
    watchTimeline(taskId: string): Unsubscribe;
    /** Also fetches the task if the collection lacks it. Never rejects: a failure is recorded in failureStore. */
    refreshTimeline(taskId: string): Promise<void>;
    refreshOutdatedTimelines(): Promise<void>;
    addSentEntries(taskId: string, entries: TimelineEntry[]): void;
}

const PREFETCHED_TIMELINE_COUNT = 20;

export function createTaskTimelines(
    { api, cache, outbox, profile, sync }: CoreServices,
    collection: CachedCollection<Task>,
    archive: TaskArchive,
): TaskTimelines {
    const { store, getTimeline, listTaskIds, updateTimeline, removeTimelines } = createTimelineCache(cache, archive);
    const failureStore: TaskTimelines['failureStore'] = createStore(() => ({}));
    const refreshersByTaskId = new Map<string, () => Promise<void>>();
    const watchers = new Set<{ taskId: string }>();

    const getCollectionTask = (taskId: string): Task | undefined => collection.store.getState().recordsById[taskId];

    async function fetchTimeline(id: string): Promise<void> {
        const cached = getTimeline(id);
        const pages = await fetchPages(
            (cursor, headers) =>
                api.GET('/tasks/{id}/events', { params: { path: { id }, query: { cursor } }, headers }),
            cached.pages,
        );
        const sentEntries = getTimeline(id).sentEntries.filter((entry) => !cached.sentEntries.includes(entry));
        updateTimeline(id, { pages, sentEntries });
    }

    async function loadTimeline(taskId: string): Promise<void> {
        const changeItems = listTaskChangeItems(outbox.store.getState().items, taskId);
        const isUnsent = !getCollectionTask(taskId) && changeItems.some((item) => item.payload.type === 'create');
        if (isUnsent) return;
        try {
            await fetchTimeline(taskId);
            if (!getCollectionTask(taskId)) await archive.loadTask(taskId);
            failureStore.setState({ [taskId]: undefined });
        } catch (error) {
            const isTaskUnavailable = hasErrorCode(error, 'not_found');
            failureStore.setState({ [taskId]: { errorText: describeError(error), isTaskUnavailable } });
            if (!isTaskUnavailable) return;
            collection.removeRecord(taskId);
            removeTimelines([taskId]);
        }
    }

    function refreshTimeline(taskId: string): Promise<void> {
        const runRefresh = refreshersByTaskId.get(taskId) ?? coalesceCalls(() => loadTimeline(taskId));
        refreshersByTaskId.set(taskId, runRefresh);
        return runRefresh();
    }

    async function refreshTimelines(taskIds: string[]): Promise<void> {
        await Promise.all([...new Set(taskIds)].map(refreshTimeline));
    }

    function listOutdatedTaskIds(): string[] {
        const userId = profile.getUserId();
        const tasks = Object.values(collection.store.getState().recordsById);
        const ownTasks = sortByDueTime(tasks.filter((task) => isUnfinishedTaskOf(task, userId)));
        const cachedTasks = listTaskIds().flatMap((taskId) => getCollectionTask(taskId) ?? []);
        return [...ownTasks.slice(0, PREFETCHED_TIMELINE_COUNT), ...cachedTasks]
            .filter((task) => getTimelineVersion(getTimeline(task.id)) < task.version)
            .map((task) => task.id);
    }

    sync.addFetcher('tasks', () => {
        const watchedTaskIds = [...watchers].map(({ taskId }) => taskId);
        const retainedIds = new Set([
            ...watchedTaskIds,
            ...outbox.store.getState().items.flatMap((item) => (item.failureText === null ? item.recordId : [])),
            ...archive.store.getState().pages.flatMap((page) => page.items.map((task) => task.id)),
        ]);
        removeTimelines(listTaskIds().filter((taskId) => !getCollectionTask(taskId) && !retainedIds.has(taskId)));
        return refreshTimelines([...watchedTaskIds, ...listOutdatedTaskIds()]);
    });

    return {
        store,
        failureStore,
        refreshTimeline,
        refreshOutdatedTimelines: () => refreshTimelines(listOutdatedTaskIds()),
        watchTimeline(taskId) {
            const watcher = { taskId };
            watchers.add(watcher);
            // With a cache entry, a change that arrives during the first fetch marks the timeline as outdated.
            updateTimeline(taskId, {});
            void refreshTimeline(taskId);
            return () => void watchers.delete(watcher);
        },
        addSentEntries(taskId, entries) {
            updateTimeline(taskId, { sentEntries: [...getTimeline(taskId).sentEntries, ...entries] });
            void refreshTimeline(taskId);
        },
    };
}
