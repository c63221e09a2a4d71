import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@api/schema';
import AppText from '@components/AppText';
import { useMe } from '@hooks/useMe';
import { SPACING } from '@util/theme';

import TaskStatusPill from '../TaskStatusPill';
import TaskProperties from './TaskProperties';

export default function TaskSummary({ task, nowMs }: { task: Task; nowMs: number }): ReactElement {
    const { farm } = useMe();
    return (
        <View>
            {task.farmId !== farm?.id && (
                <AppText variant='label' weight='semibold' color='primary'>
                    {task.farmName}
                </AppText>
            )}
            <View style={styles.titleRow}>
                <AppText selectable role='heading' variant='title' style={styles.title}>
                    {task.title}
                </AppText>
                <TaskStatusPill status={task.status} />
            </View>
            <TaskProperties task={task} nowMs={nowMs} />
            {task.notes !== '' && (
                <AppText selectable style={styles.notes}>
                    {task.notes}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.s,
        marginBottom: SPACING.s,
    },
    title: { flexShrink: 1 },
    notes: { marginTop: SPACING.m },
});
