import { readResponse } from '@api/httpClient';
import type { Conversation, Message, ReadState } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';
import { type ChatTarget, findConversation } from './chatTarget';

/** The cached conversations, kept current by the events of their socket rooms. */
export interface ConversationList {
    collection: CachedCollection<Conversation>;
    getConversation(id: string): Conversation | undefined;
    getConversations(): Conversation[];
    /** Returns the id of the target's conversation, which the server creates if necessary. */
    resolveConversationId(target: ChatTarget): Promise<string>;
    applyMessage(message: Message): void;
}

export function createConversationList(core: CoreServices): ConversationList {
    const { api, lifecycle, profile, socket, sync } = core;
    let joinedIds = new Set<string>();
    const collection = createCachedCollection<Conversation>(core, {
        name: 'conversations',
        getId: (conversation) => conversation.id,
        fetchPage: ({ headers }) => api.GET('/conversations', { headers }),
    });

    const getConversation = (id: string): Conversation | undefined => collection.store.getState().recordsById[id];
    const getConversations = (): Conversation[] => Object.values(collection.store.getState().recordsById);
    const refreshList = (): void => void sync.refreshCollection('conversations');

    async function joinRooms(): Promise<void> {
        const connectionJoinedIds = joinedIds;
        const conversationIds = getConversations().flatMap(({ id }) => (joinedIds.has(id) ? [] : id));
        if (conversationIds.length === 0 || !socket.isConnected()) return;
        await socket.emitEvent('join', { conversationIds });
        conversationIds.forEach((id) => connectionJoinedIds.add(id));
        // A message that was sent between the fetch and the join is in neither.
        refreshList();
    }

    function applyMessage(message: Message): void {
        const conversation = getConversation(message.conversationId);
        if (!conversation || message.seq > conversation.lastSeq + 1) return refreshList();
        if (message.seq <= conversation.lastSeq) return;
        const unreadCount = conversation.unreadCount + (message.senderId === profile.getUserId() ? 0 : 1);
        collection.putRecord({ ...conversation, lastSeq: message.seq, lastMessage: message, unreadCount });
    }

    function applyReadState({ conversationId, lastSeq, readSeq, unreadCount }: ReadState): void {
        const conversation = getConversation(conversationId);
        if (conversation?.lastSeq !== lastSeq) return refreshList();
        if (readSeq > conversation.readSeq) collection.putRecord({ ...conversation, readSeq, unreadCount });
    }

    sync.addFetcher('conversations', joinRooms);
    socket.addEventListener('conversation:read', applyReadState);
    lifecycle.connected.addListener(() => {
        joinedIds = new Set();
    });

    return {
        collection,
        getConversation,
        getConversations,
        applyMessage,
        async resolveConversationId(target) {
            if ('conversationId' in target) return target.conversationId;
            const cachedConversation = findConversation(collection.store.getState().recordsById, target);
            if (cachedConversation) return cachedConversation.id;
            const { userId } = target.recipient;
            const conversation = await readResponse(api.POST('/conversations', { body: { userId } }));
            if (!getConversation(conversation.id)) collection.putRecord(conversation);
            return conversation.id;
        },
    };
}
