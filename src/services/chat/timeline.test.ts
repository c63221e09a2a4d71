import type { Message } from '@api/schema';
import { buildMessage } from '@test/support/chatRecords';

import type { UnreadBoundary } from './activeConversation';
import { buildTimeline, type TimelineEntry } from './timeline';

const OPENED_AT_MS = new Date(2026, 7, 12, 12).getTime();

function buildMessageAt(seq: number, localTime: string) {
    return buildMessage(seq, { createdAt: new Date(localTime).toISOString() });
}

/** Returns the seq of each of Anna's timeline entries that has flag set, oldest first. */
function getFlaggedSeqs(messages: Message[], flag: keyof TimelineEntry, boundary?: UnreadBoundary) {
    const entries = buildTimeline(
        messages.map((content) => ({ content })),
        'anna',
        boundary,
    );
    return entries.flatMap((entry) => (entry[flag] ? entry.content.seq : [])).reverse();
}

test('a day starts at local midnight', () => {
    const messages = [
        buildMessageAt(1, '2026-08-11T09:00'),
        buildMessageAt(2, '2026-08-11T23:59'),
        buildMessageAt(3, '2026-08-12T00:00'),
    ];

    expect(getFlaggedSeqs(messages, 'startsDay')).toEqual([1, 3]);
});

test('a message written on an earlier day than its predecessor starts no day', () => {
    const messages = [buildMessageAt(1, '2026-08-12T09:00'), buildMessageAt(2, '2026-08-11T18:00')];

    expect(getFlaggedSeqs(messages, 'startsDay')).toEqual([1]);
});

test('another sender ends a group', () => {
    const messages = [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: 'anna' })];

    expect(getFlaggedSeqs(messages, 'endsGroup')).toEqual([2, 3]);
});

test('an interval of more than five minutes starts a group', () => {
    const messages = [
        buildMessageAt(1, '2026-08-12T09:00'),
        buildMessageAt(2, '2026-08-12T09:05'),
        buildMessageAt(3, '2026-08-12T09:11'),
    ];

    expect(getFlaggedSeqs(messages, 'startsGroup')).toEqual([1, 3]);
});

test("the unread marker skips the user's own messages", () => {
    const messages = [buildMessage(1), buildMessage(2, { senderId: 'anna' }), buildMessage(3), buildMessage(4)];

    expect(getFlaggedSeqs(messages, 'isFirstUnread', { readSeq: 1, openedAtMs: OPENED_AT_MS })).toEqual([3]);
});

test('a message that arrives in the open conversation gets no unread marker', () => {
    const messages = [buildMessageAt(1, '2026-08-12T12:01')];

    expect(getFlaggedSeqs(messages, 'isFirstUnread', { readSeq: 0, openedAtMs: OPENED_AT_MS })).toEqual([]);
});

test('there is no unread marker until the first unread message is loaded', () => {
    const messages = [buildMessage(8), buildMessage(9)];

    expect(getFlaggedSeqs(messages, 'isFirstUnread', { readSeq: 2, openedAtMs: OPENED_AT_MS })).toEqual([]);
});
