import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import isEqual from 'fast-deep-equal';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import DeliveryMark from '@components/DeliveryMark';
import IconTile from '@components/IconTile';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { SPACING } from '@util/theme';
import { formatTime } from '@util/time';

import { formatShortName } from '../personNames';
import TaskStatusPill from '../TaskStatusPill';
import { describeHistoryEntry } from './entryDescriptions';
import TimelinePhotos from './TimelinePhotos';
import type { TimelineRowContent } from './timelineRows';

interface TimelineRowProps extends TimelineRowContent {
    isLast: boolean;
    onOpenPhoto(photoId: string): void;
}

const AVATAR_SIZE = 32;
const HISTORY_ICON_SIZE = 24;

export default memo(function TimelineRow(props: TimelineRowProps): ReactElement {
    const { entry, photoIds, dayText, isLast, onOpenPhoto } = props;
    const colors = useColors();
    const { user } = useMe();
    const history = describeHistoryEntry(entry, user.id);
    return (
        <>
            {dayText !== null && (
                <AppText variant='caption' weight='semibold' color='muted' style={styles.day}>
                    {dayText}
                </AppText>
            )}
            <View style={styles.row}>
                <View style={styles.markerColumn}>
                    {history ? (
                        <IconTile icon={history.icon} tone='neutral' size={HISTORY_ICON_SIZE} isRound />
                    ) : (
                        <Avatar person={entry.actor} size={AVATAR_SIZE} />
                    )}
                    {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
                </View>
                <View style={styles.body}>
                    <View accessible style={styles.header}>
                        <View style={styles.sentence}>
                            <AppText variant='label' color='muted' style={styles.sentenceText}>
                                <AppText variant='label' weight='semibold'>
                                    {formatShortName(entry.actor, user.id)}
                                </AppText>
                                {history && ` ${history.text}`}
                            </AppText>
                            {history?.status && <TaskStatusPill status={history.status} />}
                        </View>
                        <View style={styles.time}>
                            {entry.deliveryState ? (
                                <DeliveryMark state={entry.deliveryState} />
                            ) : (
                                <AppText variant='caption' color='muted'>
                                    {formatTime(entry.at)}
                                </AppText>
                            )}
                        </View>
                    </View>
                    {entry.kind === 'comment' && <AppText selectable>{entry.value}</AppText>}
                    {photoIds.length > 0 && <TimelinePhotos photoIds={photoIds} onOpenPhoto={onOpenPhoto} />}
                </View>
            </View>
        </>
    );
}, isEqual);

const styles = StyleSheet.create({
    day: { paddingTop: SPACING.xs, paddingBottom: SPACING.s },
    row: { flexDirection: 'row', gap: SPACING.s },
    markerColumn: { width: AVATAR_SIZE + SPACING.xs, alignItems: 'center' },
    connector: { flex: 1, width: 2 },
    body: { flex: 1, paddingBottom: SPACING.m },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.s },
    sentence: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.s },
    sentenceText: { flexShrink: 1, paddingVertical: 2 },
    time: { minHeight: HISTORY_ICON_SIZE, justifyContent: 'center' },
});
