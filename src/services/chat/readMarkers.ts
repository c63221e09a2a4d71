import type { StoreApi } from 'zustand/vanilla';

import type { Conversation } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';
import type { ConversationList } from './conversationList';

/** The highest seq that this phone has shown, by conversation id. */
export type LocalReadSeqs = Record<string, number>;

/** Read markers bypass the outbox: only the highest one matters, and the user never has to retry or discard one. */
export interface ReadMarkers {
    store: StoreApi<{ readSeqs: LocalReadSeqs }>;
    getReadSeq(conversationId: string): number;
    markRead(conversationId: string, seq: number): void;
}

/** Returns the server's unread count, reduced by a marker that it has not confirmed. */
export function getUnreadCount({ id, lastSeq, unreadCount }: Conversation, readSeqs: LocalReadSeqs): number {
    return Math.max(0, Math.min(unreadCount, lastSeq - (readSeqs[id] ?? 0)));
}

export function createReadMarkers({ cache, socket, sync }: CoreServices, conversations: ConversationList): ReadMarkers {
    const store = cache.createStore<{ readSeqs: LocalReadSeqs }>('readMarkers', { readSeqs: {} }, { scope: 'account' });

    const getLocalReadSeq = (id: string): number => store.getState().readSeqs[id] ?? 0;
    const getReadSeq = (id: string): number =>
        Math.max(getLocalReadSeq(id), conversations.getConversation(id)?.readSeq ?? 0);

    const sendMarkers = coalesceCalls(async () => {
        for (const { id, readSeq, unreadCount } of conversations.getConversations()) {
            if (unreadCount === 0 || getLocalReadSeq(id) <= readSeq || !socket.isConnected()) continue;
            await socket.emitEvent('read', { conversationId: id, seq: getLocalReadSeq(id) });
        }
    });

    sync.addFetcher('conversations', sendMarkers);

    return {
        store,
        getReadSeq,
        markRead(conversationId, seq) {
            if (seq <= getReadSeq(conversationId)) return;
            store.setState({ readSeqs: { ...store.getState().readSeqs, [conversationId]: seq } });
            // The synchronizer sends the markers again and schedules any further retry.
            sendMarkers().catch(() => sync.refreshCollection('conversations'));
        },
    };
}
