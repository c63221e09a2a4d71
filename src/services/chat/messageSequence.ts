import type { Message } from '@api/schema';

/**
 * Returns the union in seq order, or messages itself if incomingMessages adds nothing. A message changes only by
 * gaining its photo, so a copy without one never replaces the stored message.
 */
export function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
    const messagesBySeq = new Map(messages.map((message) => [message.seq, message]));
    const additions = incomingMessages.filter(({ seq, photo }) => {
        const stored = messagesBySeq.get(seq);
        return !stored || (photo !== null && stored.photo === null);
    });
    if (additions.length === 0) return messages;
    additions.forEach((message) => messagesBySeq.set(message.seq, message));
    return [...messagesBySeq.values()].sort((left, right) => left.seq - right.seq);
}

/** Returns the seq of the last message before the first gap, or 0 without messages. messages must be in seq order. */
export function getLastContiguousSeq(messages: Message[]): number {
    return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

export function hasOlderMessages(messages: Message[]): boolean {
    return (messages[0]?.seq ?? 1) > 1;
}
