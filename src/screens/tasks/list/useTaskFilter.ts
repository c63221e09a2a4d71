import { useEffect, useState } from 'react';

import type { Role, TaskFilter } from '@api/schema';
import type { ChipOption } from '@components/ChipGroup';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { matchesFilter } from '@services/tasks/taskSections';

interface TaskFilterState {
    filter: TaskFilter;
    options: ChipOption<TaskFilter>[];
    selectFilter(filter: TaskFilter): void;
}

const LABELS: Record<TaskFilter, string> = { mine: 'Mine', assignedByMe: 'Assigned by me', all: 'All', done: 'Done' };

const FILTERS_BY_ROLE: Record<Role | 'provider', TaskFilter[]> = {
    admin: ['mine', 'assignedByMe', 'all', 'done'],
    member: ['mine', 'assignedByMe', 'done'],
    provider: ['mine', 'done'],
};

/** Holds the selected chip. It changes by itself when it would hide a task that the user has just created. */
export function useTaskFilter(): TaskFilterState {
    const { tasks } = useServices();
    const { user, membership } = useMe();
    const filters = FILTERS_BY_ROLE[membership?.role ?? 'provider'];
    const [preferredFilter, selectFilter] = useState<TaskFilter>('all');
    const filter = filters.includes(preferredFilter) ? preferredFilter : 'mine';

    useEffect(
        () =>
            tasks.addCreationListener((task) => {
                if (!matchesFilter(task, filter, user.id)) selectFilter('assignedByMe');
            }),
        [tasks, filter, user.id],
    );

    return { filter, selectFilter, options: filters.map((value) => ({ value, label: LABELS[value] })) };
}
