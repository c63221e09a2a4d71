import type { Message } from '@api/schema';

import { type DeliveryState, getDeliveryState } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import { type Chat, isTargetOfChat } from './chatTarget';
import { isMessageItem, type MessageContent } from './messageSender';

/** A stored or unsent message. */
export interface LocalMessage {
    content: MessageContent & Partial<Pick<Message, 'seq' | 'photo'>>;
    /** The item that sends the message or, after that, its photo. */
    outboxItem?: OutboxItem;
    deliveryState?: DeliveryState;
}

/** Returns the chat's messages, oldest first. A pending message is last; a failed one stays where it was written. */
export function applyPendingMessages(chat: Chat, messages: Message[], outboxItems: OutboxItem[]): LocalMessage[] {
    const firstItemsByRecordId = new Map([...outboxItems].reverse().map((item) => [item.recordId, item]));
    const storedIds = new Set(messages.map(({ id }) => id));
    const unsentContents = outboxItems
        .filter(isMessageItem)
        .filter(({ recordId, payload }) => isTargetOfChat(payload.target, chat) && !storedIds.has(recordId))
        .map(({ payload }) => payload.content);
    const localMessages = [...unsentContents, ...messages].map((content): LocalMessage => {
        const outboxItem = firstItemsByRecordId.get(content.id);
        return { content, outboxItem, deliveryState: outboxItem && getDeliveryState(outboxItem) };
    });
    return localMessages.sort((left, right) => getSortTimeMs(left) - getSortTimeMs(right));
}

// The server keeps createdAt in seq order and the sort is stable, so stored messages keep their order.
function getSortTimeMs({ content, deliveryState }: LocalMessage): number {
    const isWaitingForSeq = content.seq === undefined && deliveryState === 'pending';
    return isWaitingForSeq ? Number.MAX_SAFE_INTEGER : Date.parse(content.createdAt);
}
