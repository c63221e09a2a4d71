import { readResponse } from '@api/httpClient';
import type { Conversation, Message, operations } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { ConversationList } from './conversationList';
import { CACHED_MESSAGE_COUNT, type MessageCache } from './messageCache';
import { getLastContiguousSeq, hasOlderMessages } from './messageSequence';

export const CACHED_CONVERSATION_COUNT = 30;
const MAX_PAGE_SIZE = 200;
const MAX_PHOTO_REQUEST_COUNT = 10;

/** Fetches the messages that the cache lacks. Each method rejects with ApiError or ConnectionError. */
export interface MessageHistory {
    /** Sends no request if the cache already holds the newest messages. */
    loadNewMessages(conversationId: string): Promise<void>;
    /** Loads the new messages and extends the history back to readSeq, unless that takes more than one request. */
    loadUnreadMessages(conversationId: string, readSeq: number): Promise<void>;
    loadOlderMessages(conversationId: string): Promise<void>;
}

export function createMessageHistory(
    { api, sync }: CoreServices,
    conversations: ConversationList,
    messageCache: MessageCache,
): MessageHistory {
    const { getMessages, addMessages, isRetained } = messageCache;

    async function fetchMessages(
        id: string,
        query: operations['listMessages']['parameters']['query'],
    ): Promise<Message[]> {
        const { items } = await readResponse(
            api.GET('/conversations/{id}/messages', { params: { path: { id }, query } }),
        );
        // The user may have lost the conversation while the request was in flight.
        return conversations.getConversation(id) ? items : [];
    }

    async function fillGaps(id: string): Promise<void> {
        const messages = getMessages(id);
        const lastSeq = conversations.getConversation(id)?.lastSeq ?? 0;
        const afterSeq = getLastContiguousSeq(messages);
        const missingCount = lastSeq - afterSeq;
        const maxGapSize = isRetained(id) && messages.length > 0 ? MAX_PAGE_SIZE : CACHED_MESSAGE_COUNT;
        const hasOnlyLiveMessages = messages.length < CACHED_MESSAGE_COUNT && hasOlderMessages(messages);
        if (missingCount > maxGapSize || hasOnlyLiveMessages) {
            const newestPage = await fetchMessages(id, { limit: CACHED_MESSAGE_COUNT });
            addMessages(id, newestPage, newestPage.at(-1)?.seq);
        } else if (missingCount > 0) {
            addMessages(id, await fetchMessages(id, { afterSeq, limit: missingCount }));
        }
    }

    /** Covers the message:changed events that were missed. */
    async function loadMissingPhotos(id: string): Promise<void> {
        const requests = getMessages(id)
            .filter(({ kind, photo }) => kind === 'photo' && !photo)
            .slice(-MAX_PHOTO_REQUEST_COUNT)
            .map(({ seq }) => fetchMessages(id, { afterSeq: seq - 1, limit: 1 }));
        addMessages(id, (await Promise.all(requests)).flat());
    }

    async function loadNewMessages(id: string): Promise<void> {
        await fillGaps(id);
        if (isRetained(id)) await loadMissingPhotos(id);
    }

    async function loadOlderMessages(id: string, limit: number = CACHED_MESSAGE_COUNT): Promise<void> {
        if (!hasOlderMessages(getMessages(id))) return;
        const beforeSeq = getMessages(id)[0]?.seq;
        const olderMessages = await fetchMessages(id, { beforeSeq, limit });
        // Otherwise the newest page has replaced the cached messages, and this page would leave a gap.
        if (getMessages(id).some(({ seq }) => seq === beforeSeq)) addMessages(id, olderMessages);
    }

    sync.addFetcher('conversations', async () => {
        const cachedIds = conversations
            .getConversations()
            .sort((left, right) => getCachePriority(right) - getCachePriority(left))
            .flatMap(({ id }, index) => (index < CACHED_CONVERSATION_COUNT || isRetained(id) ? id : []));
        messageCache.removeOtherConversations(cachedIds);
        await Promise.all(cachedIds.map(loadNewMessages));
    });

    return {
        loadNewMessages,
        loadOlderMessages,
        async loadUnreadMessages(id, readSeq) {
            await loadNewMessages(id);
            const missingCount = (getMessages(id)[0]?.seq ?? 0) - (readSeq + 1);
            if (missingCount > 0 && missingCount <= MAX_PAGE_SIZE) await loadOlderMessages(id, missingCount);
        },
    };
}

function getCachePriority({ kind, lastMessage }: Conversation): number {
    if (kind === 'farmGroup') return Number.MAX_SAFE_INTEGER;
    return lastMessage ? Date.parse(lastMessage.createdAt) : 0;
}
