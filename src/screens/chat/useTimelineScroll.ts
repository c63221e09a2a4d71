import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { TimelineEntry } from '@services/chat/timeline';

/** Within this distance of the bottom, in points, the user counts as being at the latest message. */
export const LATEST_THRESHOLD = 120;

interface TimelineScroll {
    listProps: Partial<FlatListProps<TimelineEntry>>;
    isAtLatest: boolean;
    /** How many messages have arrived since the user scrolled up. */
    newMessageCount: number;
    scrollToLatest(): void;
}

/** Starts the inverted list at the first unread message, and returns to the bottom when the user sends a message. */
export function useTimelineScroll(
    listRef: RefObject<FlatList<TimelineEntry> | null>,
    entries: TimelineEntry[],
): TimelineScroll {
    // The newest seq at the moment when the user scrolled up; null while the list is at the bottom.
    const [lastSeenSeq, setLastSeenSeq] = useState<number | null>(null);
    const handledUnreadIdRef = useRef<string>(undefined);
    const isRetryPendingRef = useRef(false);
    const handledSequenceRef = useRef(getLastOutboxSequence(entries));

    const isAtLatest = lastSeenSeq === null;
    const receivedSeqs = entries.flatMap(({ content, isOwn }) => (isOwn ? [] : (content.seq ?? [])));
    const lastOutboxSequence = getLastOutboxSequence(entries);

    const scrollToLatest = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), [listRef]);

    function scrollToFirstUnread(): void {
        // This runs a frame later, when entries may have changed.
        const currentEntries = Array.from(listRef.current?.props.data ?? []);
        const unreadIndex = currentEntries.findIndex(({ isFirstUnread }) => isFirstUnread);
        const unreadId = currentEntries[unreadIndex]?.content.id;
        // A marker that appears while the user pages through older messages must not move the list.
        const isDue = isRetryPendingRef.current || (handledUnreadIdRef.current !== unreadId && isAtLatest);
        handledUnreadIdRef.current = unreadId;
        isRetryPendingRef.current = false;
        if (unreadId && isDue) listRef.current?.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false });
    }

    useEffect(() => {
        if (lastOutboxSequence <= handledSequenceRef.current) return;
        handledSequenceRef.current = lastOutboxSequence;
        scrollToLatest();
    }, [lastOutboxSequence, scrollToLatest]);

    return {
        isAtLatest,
        scrollToLatest,
        newMessageCount: isAtLatest ? 0 : receivedSeqs.filter((seq) => seq > lastSeenSeq).length,
        listProps: {
            onScroll({ nativeEvent }) {
                const isNearBottom = nativeEvent.contentOffset.y <= LATEST_THRESHOLD;
                setLastSeenSeq((seq) => (isNearBottom ? null : (seq ?? receivedSeqs[0] ?? 0)));
            },
            // The rows report their layout in the same frame as the content, so the scroll waits for the next one.
            onContentSizeChange: () => void requestAnimationFrame(scrollToFirstUnread),
            // The row is not measured yet. Scrolling towards it renders more rows, which changes the content size.
            onScrollToIndexFailed({ averageItemLength, index }) {
                isRetryPendingRef.current = true;
                listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
            },
        },
    };
}

function getLastOutboxSequence(entries: TimelineEntry[]): number {
    return Math.max(0, ...entries.flatMap(({ outboxItem }) => outboxItem?.sequence ?? []));
}
