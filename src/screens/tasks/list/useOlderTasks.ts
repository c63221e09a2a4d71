import { useState } from 'react';

import { useStore } from 'zustand';

import { describeError } from '@api/errors';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { hasNextPage } from '@services/tasks/cachedPages';
import { isFinishedPageFull } from '@services/tasks/taskCollection';

export interface OlderTasks {
    hasMore: boolean;
    isLoading: boolean;
    errorText?: string;
    loadNextPage(): Promise<void>;
}

/** Pages through the finished tasks that are older than those kept on the phone. */
export function useOlderTasks(): OlderTasks {
    const { archive, collection } = useServices().tasks;
    const mayHaveOlderTasks = useStore(collection.store, isFinishedPageFull);
    const hasMore = useStore(archive.store, ({ pages }) => hasNextPage(pages)) && mayHaveOlderTasks;
    const [errorText, setErrorText] = useState<string>();
    const { runAction, isRunning } = useAction(async () => {
        if (!hasMore) return;
        setErrorText(await archive.loadNextPage().then(() => undefined, describeError));
    });
    return { hasMore, isLoading: isRunning, errorText, loadNextPage: runAction };
}
