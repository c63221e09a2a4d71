import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { TaskFilter } from '@api/schema';
import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';
import { useMe } from '@hooks/useMe';

const TEXTS: Record<TaskFilter, string> = {
    mine: 'Nothing is waiting for you. Tasks assigned to you appear here.',
    assignedByMe: 'Hand out a job and follow its progress without a phone call.',
    all: 'Nothing is open on the farm. Hand out a job and follow its progress here.',
    done: 'Tasks that are done or cancelled appear here.',
};

const PROVIDER_TEXT = 'When a farm that you work with assigns you a job, it appears here.';

export default function EmptyTaskList({ filter }: { filter: TaskFilter }): ReactElement {
    const navigation = useNavigation();
    const { farm } = useMe();
    return (
        <EmptyState
            icon='checkbox-outline'
            title='No tasks'
            text={!farm && filter === 'mine' ? PROVIDER_TEXT : TEXTS[filter]}
            decorations={[
                <IconTile key='machine' icon={{ material: 'tractor' }} tone='warning' />,
                <IconTile key='due' icon='calendar-outline' tone='info' />,
                <IconTile key='comment' icon='chatbubble-outline' tone='info' />,
                <IconTile key='repair' icon='build-outline' tone='warning' />,
            ]}
        >
            {farm && filter !== 'done' && (
                <Button label='Assign a task' icon='add' onPress={() => navigation.navigate('TaskEditor', {})} />
            )}
        </EmptyState>
    );
}
