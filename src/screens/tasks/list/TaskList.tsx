import { type ReactElement, useMemo } from 'react';
import { RefreshControl, SectionList } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';

import type { TaskFilter } from '@api/schema';
import LoadingState from '@components/LoadingState';
import SectionHeader from '@components/SectionHeader';
import { useAction } from '@hooks/useAction';
import { useLoadState } from '@hooks/useCollection';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useNowMs } from '@hooks/useNowMs';
import { useServices } from '@hooks/useServices';
import { useTasks } from '@hooks/useTasks';
import { buildTaskSections, OVERDUE_SECTION_TITLE } from '@services/tasks/taskSections';

import EmptyTaskList from './EmptyTaskList';
import OlderTasksFooter from './OlderTasksFooter';
import TaskRow from './TaskRow';
import { useOlderTasks } from './useOlderTasks';

export default function TaskList({ filter }: { filter: TaskFilter }): ReactElement {
    const { tasks: taskService, notices, sync } = useServices();
    const colors = useColors();
    const userId = useMe().user.id;
    const nowMs = useNowMs(millisecondsInMinute);
    const tasks = useTasks();
    const loadState = useLoadState(taskService.collection);
    const olderTasks = useOlderTasks();
    const sections = useMemo(() => buildTaskSections(tasks, filter, userId, nowMs), [tasks, filter, userId, nowMs]);
    const isPaged = filter === 'done';
    const refresh = useAction(async () => {
        await loadState.refreshData();
        const errorText = sync.store.getState().errorTexts.tasks;
        if (errorText) notices.showNotice({ kind: 'error', title: errorText });
    });

    if (sections.length === 0) {
        return loadState.isLoaded ? (
            <EmptyTaskList filter={filter} />
        ) : (
            <LoadingState loadState={loadState} errorTitle='Tasks could not be loaded' />
        );
    }
    return (
        <SectionList
            sections={sections.map(({ title, tasks: data }) => ({ key: title, data }))}
            stickySectionHeadersEnabled={false}
            windowSize={7}
            renderItem={({ item, index, section }) => (
                <TaskRow task={item} nowMs={nowMs} hasSeparator={index < section.data.length - 1} />
            )}
            renderSectionHeader={({ section }) => (
                <SectionHeader
                    title={section.key}
                    count={isPaged ? undefined : section.data.length}
                    color={section.key === OVERDUE_SECTION_TITLE ? 'danger' : 'text'}
                />
            )}
            onEndReached={isPaged ? olderTasks.loadNextPage : undefined}
            ListFooterComponent={isPaged ? <OlderTasksFooter {...olderTasks} /> : null}
            refreshControl={
                <RefreshControl
                    refreshing={refresh.isRunning}
                    onRefresh={refresh.runAction}
                    colors={[colors.primary]}
                    tintColor={colors.primary}
                    progressBackgroundColor={colors.surface}
                />
            }
        />
    );
}
