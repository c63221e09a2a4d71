import { useMemo } from 'react';

import { isUnfinishedTaskOf } from '@services/tasks/taskRules';

import { useMe } from './useMe';
import { useTasks } from './useTasks';

export function useMyUnfinishedTaskCount(): number {
    const userId = useMe().user.id;
    const tasks = useTasks();
    return useMemo(() => tasks.filter((task) => isUnfinishedTaskOf(task, userId)).length, [tasks, userId]);
}
