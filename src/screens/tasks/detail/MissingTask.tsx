import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import LoadingState from '@components/LoadingState';
import { useServices } from '@hooks/useServices';

/** What the detail shows for a task that is not on the phone: it is loading, failed to load or is out of reach. */
export default function MissingTask({ taskId }: { taskId: string }): ReactElement {
    const navigation = useNavigation();
    const { timelines } = useServices().tasks;
    const failure = useStore(timelines.failureStore, (failures) => failures[taskId]);
    if (!failure?.isTaskUnavailable) {
        const loadState = { errorText: failure?.errorText, refreshData: () => timelines.refreshTimeline(taskId) };
        return <LoadingState loadState={loadState} errorTitle='This task could not be loaded' />;
    }
    return (
        <EmptyState
            icon='eye-off-outline'
            tone='neutral'
            title='Task not available'
            text='It may have been assigned to someone else.'
        >
            <Button label='Go back' variant='secondary' onPress={navigation.goBack} />
        </EmptyState>
    );
}
