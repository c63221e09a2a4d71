import { type ReactElement, useEffect } from 'react';

import { useStore } from 'zustand';

import LoadingState from '@components/LoadingState';
import UnavailableState from '@components/UnavailableState';
import { useServices } from '@hooks/useServices';

/** What the detail shows for a task that is not on the phone: it is loading, failed to load or is not visible. */
export default function MissingTask({ taskId }: { taskId: string }): ReactElement {
    const { timelines } = useServices().tasks;
    const failure = useStore(timelines.failureStore, (failures) => failures[taskId]);
    // A task can also vanish while it is open, for example when its unsent create is discarded.
    useEffect(() => void timelines.refreshTimeline(taskId), [timelines, taskId]);
    if (!failure?.isTaskUnavailable) {
        const loadState = { errorText: failure?.errorText, refreshData: () => timelines.refreshTimeline(taskId) };
        return <LoadingState loadState={loadState} errorTitle='This task could not be loaded' />;
    }
    return (
        <UnavailableState
            icon='eye-off-outline'
            title='Task not available'
            text='It may have been assigned to someone else, or you no longer have access to it.'
        />
    );
}
