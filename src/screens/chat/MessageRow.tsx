import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import isEqual from 'fast-deep-equal';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import { useColors } from '@hooks/useColors';
import { SPACING } from '@util/theme';
import { formatDay } from '@util/time';

import MessageBubble, { type MessageBubbleProps } from './MessageBubble';
import MessageStatus from './MessageStatus';
import RetryButton from './RetryButton';

const AVATAR_SIZE = 32;

function MessageRow({ todayMs, ...bubbleProps }: MessageBubbleProps & { todayMs: number }): ReactElement {
    const { entry, sender, showsSender } = bubbleProps;
    const ruleStyle = [styles.rule, { backgroundColor: useColors().primary }];
    const failedItem = entry.deliveryState === 'failed' ? entry.outboxItem : undefined;
    return (
        <View style={[styles.row, entry.startsGroup && styles.groupStart]}>
            {entry.startsDay && (
                <AppText role='heading' variant='caption' color='muted' isCentered style={styles.separator}>
                    {formatDay(entry.content.createdAt, todayMs)}
                </AppText>
            )}
            {entry.isFirstUnread && (
                <View style={[styles.separator, styles.unreadMarker]}>
                    <View style={ruleStyle} />
                    <AppText role='heading' variant='caption' weight='semibold' color='primary'>
                        New messages
                    </AppText>
                    <View style={ruleStyle} />
                </View>
            )}
            <View
                style={[
                    styles.line,
                    entry.isOwn ? styles.ownLine : styles.receivedLine,
                    failedItem && styles.failedLine,
                ]}
            >
                {showsSender && (
                    <View style={styles.avatar}>
                        {entry.endsGroup && <Avatar person={sender} size={AVATAR_SIZE} />}
                    </View>
                )}
                {failedItem && <RetryButton outboxItemId={failedItem.id} />}
                <MessageBubble {...bubbleProps} />
            </View>
            {!showsSender && <MessageStatus entry={entry} />}
        </View>
    );
}

export default memo(MessageRow, isEqual);

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.l, paddingTop: SPACING.xs },
    groupStart: { paddingTop: SPACING.m },
    separator: { marginTop: SPACING.xs, marginBottom: SPACING.m },
    unreadMarker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    rule: { flex: 1, height: 1 },
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.s },
    ownLine: { justifyContent: 'flex-end', paddingLeft: '14%' },
    receivedLine: { paddingRight: '10%' },
    failedLine: { paddingLeft: 0 },
    avatar: { width: AVATAR_SIZE },
});
