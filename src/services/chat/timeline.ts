import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { compareTimestamps } from '@util/time';

import type { UnreadBoundary } from './activeConversation';
import type { LocalMessage } from './pendingMessages';

/** A message with its position among its neighbours. */
export interface TimelineEntry extends LocalMessage {
    isOwn: boolean;
    startsDay: boolean;
    isFirstUnread: boolean;
    /** A group is a run of one sender's messages that were written close together. */
    startsGroup: boolean;
    endsGroup: boolean;
}

const MAX_GROUP_INTERVAL_MS = 5 * millisecondsInMinute;

/** Returns the entries newest first, as an inverted list needs them. messages must be oldest first. */
export function buildTimeline(messages: LocalMessage[], ownUserId: string, boundary?: UnreadBoundary): TimelineEntry[] {
    const firstUnreadMessage = boundary && findFirstUnreadMessage(messages, ownUserId, boundary);
    const entries: TimelineEntry[] = [];
    let latestDayMs = 0;
    for (const message of messages) {
        const previousEntry = entries.at(-1);
        // A pending message can have been written on a day before that of the message above it.
        const dayMs = Math.max(latestDayMs, startOfDay(message.content.createdAt).getTime());
        const startsDay = dayMs > latestDayMs;
        const isFirstUnread = message === firstUnreadMessage;
        const startsGroup = startsDay || isFirstUnread || !previousEntry || !isSameGroup(previousEntry, message);
        const isOwn = message.content.senderId === ownUserId;
        if (previousEntry) previousEntry.endsGroup = startsGroup;
        entries.push({ ...message, isOwn, startsDay, isFirstUnread, startsGroup, endsGroup: true });
        latestDayMs = dayMs;
    }
    return entries.reverse();
}

function isSameGroup(earlier: LocalMessage, later: LocalMessage): boolean {
    return (
        earlier.content.senderId === later.content.senderId &&
        compareTimestamps(later.content.createdAt, earlier.content.createdAt) <= MAX_GROUP_INTERVAL_MS
    );
}

/** Returns undefined if that message is not loaded, or if it arrived while the user had the conversation open. */
function findFirstUnreadMessage(
    messages: LocalMessage[],
    ownUserId: string,
    { readSeq, openedAtMs }: UnreadBoundary,
): LocalMessage | undefined {
    const startIndex = messages.findIndex(({ content }) => content.seq === readSeq + 1);
    if (startIndex < 0) return undefined;
    return messages
        .slice(startIndex)
        .find(({ content }) => content.senderId !== ownUserId && Date.parse(content.createdAt) <= openedAtMs);
}
