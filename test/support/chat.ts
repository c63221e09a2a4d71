import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { postMessage } from '@dev/chat';
import { buildChatSections } from '@services/chat/chatSections';
import { describeConversation, describeNewChat } from '@services/chat/chatTarget';
import { applyPendingMessages } from '@services/chat/pendingMessages';
import { getUnreadCount } from '@services/chat/readMarkers';
import { getPerson } from '@services/session/profileService';

import type { Phone } from './phone';

export function createRange(first: number, last: number) {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Sends "Load 1" to "Load <messageCount>" in order. */
export async function postNumberedMessages(sender: ApiUser, conversationId: string, messageCount: number) {
    for (const number of createRange(1, messageCount))
        await postMessage(sender, conversationId, { text: `Load ${number}` });
}

export async function fetchUnreadCount({ api }: ApiUser, conversationId: string) {
    const { items } = await readResponse(api.GET('/conversations'));
    return items.find(({ id }) => id === conversationId)?.unreadCount;
}

export function getConversation(phone: Phone, conversationId: string) {
    return phone.chat.conversations.store.getState().recordsById[conversationId];
}

export function getChat(phone: Phone, conversationId: string) {
    return describeConversation(getConversation(phone, conversationId)!, phone.profile.getUserId()!);
}

export function createNewChat({ user }: ApiUser) {
    return describeNewChat(getPerson(user));
}

export function sendText(phone: Phone, conversationId: string, text: string) {
    return phone.chat.sendMessage(getChat(phone, conversationId), { kind: 'text', text });
}

/** Returns what the conversation screen shows, oldest first. */
export function getShownMessages(phone: Phone, conversationId: string) {
    const storedMessages = phone.chat.messages.getMessages(conversationId);
    return applyPendingMessages(
        getChat(phone, conversationId),
        storedMessages,
        phone.outbox.store.getState().items,
    ).map(({ content, deliveryState }) => ({ ...content, deliveryState }));
}

export function getCachedSeqs(phone: Phone, conversationId: string) {
    return phone.chat.messages.getMessages(conversationId).map(({ seq }) => seq);
}

export function getShownUnreadCount(phone: Phone, conversationId: string) {
    return getUnreadCount(getConversation(phone, conversationId)!, phone.chat.readMarkerStore.getState().readSeqs);
}

/** Returns the title of each section of the chat list, followed by the titles of its chats. */
export function getShownSections({ chat, outbox, profile }: Phone) {
    return buildChatSections({
        me: profile.store.getState().me!,
        conversations: Object.values(chat.conversations.store.getState().recordsById),
        contacts: Object.values(chat.contacts.store.getState().recordsById),
        outboxItems: outbox.store.getState().items,
        readSeqs: chat.readMarkerStore.getState().readSeqs,
    }).map(({ title, data }) => [title, ...data.map((summary) => summary.chat.title)]);
}
