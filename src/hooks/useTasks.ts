import { useMemo } from 'react';

import { useStore } from 'zustand';

import type { LocalTask } from '@services/tasks/pendingChanges';

import { useServices } from './useServices';

/** Returns the tasks that the user can see, with unsent changes applied, in no particular order. */
export function useTasks(): LocalTask[] {
    const tasksById = useStore(useServices().tasks.store, (state) => state.tasksById);
    return useMemo(() => Object.values(tasksById), [tasksById]);
}

export function useTask(id: string | undefined): LocalTask | undefined {
    return useStore(useServices().tasks.store, (state) => (id ? state.tasksById[id] : undefined));
}
