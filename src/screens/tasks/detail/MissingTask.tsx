import { type ReactElement, useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import LoadingState from '@components/LoadingState';
import { useServices } from '@hooks/useServices';

/** What the detail shows for a task that is not on the phone: it is loading, failed to load or is not visible. */
export default function MissingTask({ taskId }: { taskId: string }): ReactElement {
    const navigation = useNavigation();
    const { timelines } = useServices().tasks;
    const failure = useStore(timelines.failureStore, (failures) => failures[taskId]);
    // A task can also vanish while it is open, for example when its unsent create is discarded.
    useEffect(() => void timelines.refreshTimeline(taskId), [timelines, taskId]);
    if (!failure?.isTaskUnavailable) {
        const loadState = { errorText: failure?.errorText, refreshData: () => timelines.refreshTimeline(taskId) };
        return <LoadingState loadState={loadState} errorTitle='This task could not be loaded' />;
    }
    return (
        <EmptyState
            icon='eye-off-outline'
            tone='neutral'
            title='Task not available'
            text='It may have been assigned to someone else, or you no longer have access to it.'
        >
            <Button label='Go back' variant='secondary' onPress={navigation.goBack} />
        </EmptyState>
    );
}
