import type { ChatContact, Conversation, Message } from '@api/schema';
import type { Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { PhotoService } from '../photos/photoService';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';
import { activateConversation, type UnreadBoundary } from './activeConversation';
import { createConversationList } from './conversationList';
import { createDrafts, type Drafts } from './drafts';
import { createMessageCache, type MessageCache } from './messageCache';
import { createMessageHistory, type MessageHistory } from './messageHistory';
import { createMessageSender, type SendMessage } from './messageSender';
import { createReadMarkers, type ReadMarkers } from './readMarkers';

export interface ChatService extends MessageHistory {
    conversations: CachedCollection<Conversation>;
    contacts: CachedCollection<ChatContact>;
    messages: Pick<MessageCache, 'store' | 'getMessages' | 'retainConversation'>;
    readMarkerStore: ReadMarkers['store'];
    drafts: Drafts;
    sendMessage: SendMessage;
    /** Until the returned function is called, the conversation's messages are marked read and do not notify. */
    activateConversation(conversationId: string, onBoundaryChange?: (boundary: UnreadBoundary) => void): Unsubscribe;
}

interface Dependencies extends CoreServices {
    notifications: NotificationService;
    photos: PhotoService;
}

export function createChatService(dependencies: Dependencies): ChatService {
    const { api, cache, notifications, photos, socket, sync } = dependencies;
    const conversations = createConversationList(dependencies);
    const readMarkers = createReadMarkers(dependencies, conversations);
    const messageCache = createMessageCache(cache);
    const sendMessage = createMessageSender(dependencies, conversations, storeNewMessage);

    function storeNewMessage(message: Message): void {
        conversations.applyMessage(message);
        messageCache.addMessages(message.conversationId, [message]);
    }

    function storePhoto({ id, photo }: Pick<Message, 'id' | 'photo'>): void {
        const cachedMessages = Object.values(messageCache.store.getState().messagesByConversationId).flat();
        const message = cachedMessages.find((candidate) => candidate.id === id);
        if (message) messageCache.addMessages(message.conversationId, [{ ...message, photo }]);
    }

    socket.addEventListener('message:new', storeNewMessage);
    socket.addEventListener('message:changed', storePhoto);
    photos.addChangeListener(async ({ ownerType, ownerId, photo }) => {
        if (ownerType === 'message') storePhoto({ id: ownerId, photo });
    });
    // A notification can arrive after its message was read, on this phone or on another.
    notifications.addSuppressionRule(
        ({ conversationId, messageSeq }) =>
            conversationId !== undefined && Number(messageSeq) <= readMarkers.getReadSeq(conversationId),
    );
    socket.addEventListener('conversation:read', notifications.dismissSuppressedNotifications);
    sync.addFetcher('conversations', notifications.dismissSuppressedNotifications);

    return {
        ...createMessageHistory(dependencies, conversations, messageCache),
        conversations: conversations.collection,
        contacts: createCachedCollection<ChatContact>(dependencies, {
            // The server announces this collection for every change to a farm's members, friends and names.
            name: 'friendships',
            storeName: 'chatContacts',
            getId: ({ farmId, person }) => `${farmId}/${person.userId}`,
            fetchPage: ({ headers }) => api.GET('/chat-contacts', { headers }),
        }),
        messages: messageCache,
        readMarkerStore: readMarkers.store,
        drafts: createDrafts(cache, photos, sendMessage),
        sendMessage,
        activateConversation: (conversationId, onBoundaryChange) =>
            activateConversation({ ...dependencies, messageCache, readMarkers }, conversationId, onBoundaryChange),
    };
}
