import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import isEqual from 'fast-deep-equal';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import DeliveryMark from '@components/DeliveryMark';
import IconTile from '@components/IconTile';
import PhotoImage from '@components/PhotoImage';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import type { TimelineEntry } from '@services/tasks/timelineEntries';
import { RADII, SPACING } from '@util/theme';
import { formatTime } from '@util/time';

import { formatShortName } from '../personNames';
import TaskStatusPill from '../TaskStatusPill';
import { describeHistoryEntry } from './entryDescriptions';

interface TimelineRowProps {
    entry: TimelineEntry;
    /** Set for the first entry of a day. */
    dayText: string | null;
    isLast: boolean;
    onOpenPhoto(photoId: string): void;
}

const AVATAR_SIZE = 32;
const HISTORY_ICON_SIZE = 24;

export default memo(function TimelineRow({ entry, dayText, isLast, onOpenPhoto }: TimelineRowProps): ReactElement {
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
                    {entry.kind === 'photo' && (
                        <Touchable
                            aria-label='Open photo'
                            onPress={() => onOpenPhoto(entry.value)}
                            style={styles.photo}
                        >
                            <PhotoImage photoId={entry.value} style={StyleSheet.absoluteFill} />
                        </Touchable>
                    )}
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
    photo: { width: 168, height: 120, marginTop: SPACING.xs, borderRadius: RADII.tile, overflow: 'hidden' },
});
