import { type ReactElement, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';

import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import { useNowMs } from '@hooks/useNowMs';
import { useTasks } from '@hooks/useTasks';
import { compareTimestamps, formatDayAndTime } from '@util/time';

import TaskStatusPill from './TaskStatusPill';

/** The task that a member has in progress, if the viewer can see it. Of several, it is the one changed last. */
export default function MemberTaskRow({ userId }: { userId: string }): ReactElement | null {
    const navigation = useNavigation();
    const nowMs = useNowMs(millisecondsInMinute);
    const tasks = useTasks();
    const [task] = useMemo(
        () =>
            tasks
                .filter(({ assigneeId, status }) => assigneeId === userId && status === 'inProgress')
                .sort((left, right) => compareTimestamps(right.updatedAt, left.updatedAt)),
        [tasks, userId],
    );
    if (!task) return null;
    return (
        <ListRow
            title={task.title}
            subtitle={task.dueAt ? formatDayAndTime(task.dueAt, nowMs) : 'No due date'}
            leading={<IconTile icon='checkbox-outline' tone='info' />}
            trailing={<TaskStatusPill status={task.status} />}
            hasSeparator={false}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
    );
}
