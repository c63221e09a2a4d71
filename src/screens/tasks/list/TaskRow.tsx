import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import DeliveryMark from '@components/DeliveryMark';
import Icon from '@components/Icon';
import ListRow from '@components/ListRow';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import type { LocalTask } from '@services/tasks/pendingChanges';
import { isOverdue } from '@services/tasks/taskRules';
import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';
import { formatDayAndTime, formatTime } from '@util/time';

import { formatShortName } from '../personNames';
import TaskStatusPill from '../TaskStatusPill';

interface TaskRowProps {
    task: LocalTask;
    nowMs: number;
    hasSeparator: boolean;
}

/** Above this text size the status moves below the title, which would otherwise have no room. */
const MAX_INLINE_STATUS_FONT_SCALE = 1.3;

export default memo(function TaskRow({ task, nowMs, hasSeparator }: TaskRowProps): ReactElement {
    const navigation = useNavigation();
    const isStatusInline = useWindowDimensions().fontScale <= MAX_INLINE_STATUS_FONT_SCALE;
    const status = <TaskStatusPill status={task.status} />;
    return (
        <ListRow
            title={task.title}
            titleColor={task.status === 'cancelled' ? 'muted' : 'text'}
            subtitle={
                <TaskSubtitle task={task} nowMs={nowMs}>
                    {!isStatusInline && status}
                </TaskSubtitle>
            }
            leading={<Avatar person={task.assignee} />}
            trailing={isStatusInline && status}
            hasSeparator={hasSeparator}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
    );
});

function TaskSubtitle({ task, nowMs, children }: PropsWithChildren<Omit<TaskRowProps, 'hasSeparator'>>): ReactElement {
    const colors = useColors();
    const { user, farm } = useMe();
    const timeText = formatRowTime(task, nowMs);
    const isLate = isOverdue(task, nowMs);
    return (
        <View style={styles.subtitle}>
            <AppText variant='label' color='muted' style={styles.text}>
                {/* A task of another farm is always the user's own, so the farm's name says more. */}
                {task.farmId === farm?.id ? formatShortName(task.assignee, user.id) : task.farmName}
                {timeText !== null && ' · '}
                <AppText variant='label' color={isLate ? 'danger' : 'muted'} weight={isLate ? 'semibold' : 'regular'}>
                    {timeText}
                </AppText>
            </AppText>
            {task.commentCount > 0 && (
                <View role='img' aria-label={formatCount(task.commentCount, 'comment')} style={styles.comments}>
                    <Icon source='chatbubble-outline' color={colors.muted} size={15} />
                    <AppText variant='label' color='muted'>
                        {task.commentCount}
                    </AppText>
                </View>
            )}
            <DeliveryMark state={task.deliveryState} />
            {children}
        </View>
    );
}

/** Omits the day where the section's title or the current day implies it. */
function formatRowTime({ dueAt, finishedAt }: LocalTask, nowMs: number): string | null {
    if (finishedAt) return formatTime(finishedAt);
    if (!dueAt) return null;
    return isSameDay(dueAt, nowMs) ? formatTime(dueAt) : formatDayAndTime(dueAt, nowMs);
}

const styles = StyleSheet.create({
    subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.s },
    text: { flexShrink: 1 },
    comments: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
