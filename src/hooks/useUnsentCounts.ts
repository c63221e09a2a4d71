import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { groupUnsentChanges } from '@services/outbox/unsentChanges';

import { useServices } from './useServices';

/** Returns the number of unsent changes, and how many of them the server refused. */
export function useUnsentCounts(): { totalCount: number; failedCount: number } {
    return useStore(
        useServices().outbox.store,
        useShallow(({ items }) => {
            const changes = groupUnsentChanges(items);
            return {
                totalCount: changes.length,
                failedCount: changes.filter(({ item }) => item.failureText !== null).length,
            };
        }),
    );
}
