import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import CountBadge from '@components/CountBadge';
import IconButton from '@components/IconButton';
import { useNowMs } from '@hooks/useNowMs';
import type { Chat } from '@services/chat/chatTarget';
import type { TimelineEntry } from '@services/chat/timeline';
import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';

import { findSender } from './chatTexts';
import type { MessageHandlers } from './MessageBubble';
import MessageRow from './MessageRow';
import { LATEST_THRESHOLD, useTimelineScroll } from './useTimelineScroll';

interface MessageListProps extends MessageHandlers {
    chat: Chat;
    entries: TimelineEntry[];
    topStatus: ReactElement | null;
    onTopReached(): void;
}

// A new message moves the list only if the user is at the latest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_THRESHOLD };

/** An inverted list: index 0 and offset 0 are at the bottom, so the keyboard and older pages move nothing. */
export default function MessageList({
    chat,
    entries,
    topStatus,
    onTopReached,
    ...handlers
}: MessageListProps): ReactElement {
    const listRef = useRef<FlatList<TimelineEntry>>(null);
    const { listProps, isAtLatest, newMessageCount, scrollToLatest } = useTimelineScroll(listRef, entries);
    const todayMs = startOfDay(useNowMs(millisecondsInMinute)).getTime();

    return (
        <View style={styles.container}>
            <FlatList
                ref={listRef}
                inverted
                aria-label='Messages'
                data={entries}
                keyExtractor={({ content }) => content.id}
                renderItem={({ item }) => (
                    <MessageRow
                        entry={item}
                        sender={findSender(chat, item.content.senderId)}
                        showsSender={chat.isFarmChat && !item.isOwn}
                        todayMs={todayMs}
                        {...handlers}
                    />
                )}
                initialNumToRender={16}
                keyboardShouldPersistTaps='handled'
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                onEndReached={onTopReached}
                ListFooterComponent={topStatus}
                contentContainerStyle={styles.content}
                {...listProps}
            />
            {!isAtLatest && (
                <View style={styles.latestButton}>
                    <IconButton
                        icon='chevron-down'
                        label={`Go to ${newMessageCount > 0 ? formatCount(newMessageCount, 'new message') : 'latest message'}`}
                        variant='surface'
                        isFloating
                        onPress={scrollToLatest}
                    />
                    <CountBadge count={newMessageCount} style={styles.badge} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    content: { paddingVertical: SPACING.m },
    latestButton: { position: 'absolute', right: SPACING.l, bottom: SPACING.m },
    badge: { position: 'absolute', top: -SPACING.s, right: -SPACING.xs, pointerEvents: 'none' },
});
