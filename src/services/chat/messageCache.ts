import type { StoreApi } from 'zustand/vanilla';

import type { Message } from '@api/schema';
import type { Unsubscribe } from '@util/emitter';

import type { Cache } from '../cache/cache';
import { mergeMessages } from './messageSequence';

export const CACHED_MESSAGE_COUNT = 50;
export const NO_MESSAGES: Message[] = [];

interface MessageCacheState {
    /** In seq order. There can be gaps until the history has been synchronized. */
    messagesByConversationId: Record<string, Message[]>;
}

/** Holds the newest CACHED_MESSAGE_COUNT messages of a conversation, and all loaded ones while it is retained. */
export interface MessageCache {
    store: StoreApi<MessageCacheState>;
    getMessages(conversationId: string): Message[];
    /** Adds messages, and removes those below minSeq. */
    addMessages(conversationId: string, messages: Message[], minSeq?: number): void;
    retainConversation(conversationId: string): Unsubscribe;
    isRetained(conversationId: string): boolean;
    removeOtherConversations(keptIds: string[]): void;
}

export function createMessageCache(cache: Cache): MessageCache {
    const store = cache.createStore<MessageCacheState>(
        'messages',
        { messagesByConversationId: {} },
        { selectPersistedState },
    );
    // An id occurs once for each screen that shows the conversation.
    const retainedIds: string[] = [];

    const isRetained = (conversationId: string): boolean => retainedIds.includes(conversationId);
    const getMessages = (conversationId: string): Message[] =>
        store.getState().messagesByConversationId[conversationId] ?? NO_MESSAGES;

    function setMessages(conversationId: string, messages: Message[]): void {
        const keptMessages = isRetained(conversationId) ? messages : selectNewestMessages(messages);
        if (keptMessages === getMessages(conversationId)) return;
        const { messagesByConversationId } = store.getState();
        store.setState({ messagesByConversationId: { ...messagesByConversationId, [conversationId]: keptMessages } });
    }

    return {
        store,
        getMessages,
        isRetained,
        addMessages(conversationId, messages, minSeq) {
            const mergedMessages = mergeMessages(getMessages(conversationId), messages);
            setMessages(conversationId, minSeq ? mergedMessages.filter(({ seq }) => seq >= minSeq) : mergedMessages);
        },
        retainConversation(conversationId) {
            retainedIds.push(conversationId);
            return () => {
                retainedIds.splice(retainedIds.indexOf(conversationId), 1);
                setMessages(conversationId, getMessages(conversationId));
            };
        },
        removeOtherConversations(keptIds) {
            const entries = Object.entries(store.getState().messagesByConversationId);
            const keptEntries = entries.filter(([id]) => keptIds.includes(id));
            if (keptEntries.length === entries.length) return;
            store.setState({ messagesByConversationId: Object.fromEntries(keptEntries) });
        },
    };
}

function selectNewestMessages(messages: Message[]): Message[] {
    return messages.length > CACHED_MESSAGE_COUNT ? messages.slice(-CACHED_MESSAGE_COUNT) : messages;
}

function selectPersistedState(state: MessageCacheState): MessageCacheState {
    const entries = Object.entries(state.messagesByConversationId);
    return {
        messagesByConversationId: Object.fromEntries(
            entries.map(([id, messages]) => [id, selectNewestMessages(messages)]),
        ),
    };
}
