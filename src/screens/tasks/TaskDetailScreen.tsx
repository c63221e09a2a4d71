import { type ReactElement, useEffect } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';

import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useServices } from '@hooks/useServices';
import { useTask } from '@hooks/useTasks';

import MissingTask from './detail/MissingTask';
import TaskContent from './detail/TaskContent';
import TaskMenu from './detail/TaskMenu';

export default function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
    const { taskId } = route.params;
    const { timelines } = useServices().tasks;
    const task = useTask(taskId);
    useEffect(() => timelines.watchTimeline(taskId), [timelines, taskId]);
    return (
        <Screen>
            <StackHeader title='Task'>{task && <TaskMenu task={task} />}</StackHeader>
            <OfflineStrip />
            {task ? <TaskContent key={taskId} task={task} /> : <MissingTask taskId={taskId} />}
        </Screen>
    );
}
