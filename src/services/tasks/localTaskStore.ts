import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Task } from '@api/schema';

import type { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outboxItem';
import type { CachedCollection } from '../sync/cachedCollection';
import { applyPendingChanges, type TasksById } from './pendingChanges';
import type { TaskArchive } from './taskArchive';
import { isTaskChangeItem } from './taskChange';

export type LocalTaskStore = StoreApi<{ tasksById: TasksById }>;

/** Derives the tasks that the user sees, once for all screens and only when one of them can have changed. */
export function createLocalTaskStore(
    outbox: Outbox,
    collection: CachedCollection<Task>,
    archive: TaskArchive,
): LocalTaskStore {
    const store: LocalTaskStore = createStore(() => ({ tasksById: {} }));

    function deriveTasks(): void {
        const { pages, openedTasks } = archive.store.getState();
        const archivedTasks = [...openedTasks, ...pages.flatMap((page) => page.items)];
        const storedTasksById = {
            ...Object.fromEntries(archivedTasks.map((task) => [task.id, task])),
            ...collection.store.getState().recordsById,
        };
        store.setState({ tasksById: applyPendingChanges(storedTasksById, outbox.store.getState().items) });
    }

    /** Omits the items of other features and the retry state, which change often and affect no task. */
    function summarizeItems(items: OutboxItem[]): string[] {
        return items
            .filter((item) => isTaskChangeItem(item) || item.recordId in store.getState().tasksById)
            .map((item) => `${item.id}/${item.failureText}`);
    }

    archive.store.subscribe(deriveTasks);
    collection.store.subscribe((state, previousState) => {
        if (state.recordsById !== previousState.recordsById) deriveTasks();
    });
    outbox.store.subscribe((state, previousState) => {
        if (!shallow(summarizeItems(state.items), summarizeItems(previousState.items))) deriveTasks();
    });

    return store;
}
