import type { ChatContact, Conversation, Me } from '@api/schema';

import type { OutboxItem } from '../outbox/outboxItem';
import { type Chat, describeConversation, describeNewChat, isTargetOfChat } from './chatTarget';
import {
    findContact,
    getFarmLinkHeading,
    groupIntoSections,
    type Section,
    type SectionHeading,
} from './contactSections';
import { isMessageItem } from './messageSender';
import { applyPendingMessages, type LocalMessage } from './pendingMessages';
import { getUnreadCount, type LocalReadSeqs } from './readMarkers';

export interface ChatSummary {
    chat: Chat;
    lastMessage?: LocalMessage;
    unreadCount: number;
}

interface ChatListInput {
    me: Me;
    conversations: Conversation[];
    contacts: ChatContact[];
    outboxItems: OutboxItem[];
    readSeqs: LocalReadSeqs;
}

/** Returns the farm chat, members, service providers, each other farm and closed chats, each by latest message. */
export function buildChatSections(input: ChatListInput): Section<ChatSummary>[] {
    const summaries = listChats(input)
        .map((chat) => summarizeChat(chat, input))
        .filter(({ chat, lastMessage }) => chat.isFarmChat || lastMessage)
        .sort((left, right) => getActivityTimeMs(right) - getActivityTimeMs(left));
    return groupIntoSections(summaries, ({ chat }) => getSectionHeading(chat, input));
}

/** Includes the direct chats that exist only as unsent messages. */
function listChats({ me, conversations, outboxItems }: ChatListInput): Chat[] {
    const chats = conversations.map((conversation) => describeConversation(conversation, me.user.id));
    for (const { payload } of outboxItems.filter(isMessageItem)) {
        if ('recipient' in payload.target && !chats.some((chat) => isTargetOfChat(payload.target, chat))) {
            chats.push(describeNewChat(payload.target.recipient));
        }
    }
    return chats;
}

function summarizeChat(chat: Chat, { outboxItems, readSeqs }: ChatListInput): ChatSummary {
    const { conversation } = chat;
    const storedMessages = conversation?.lastMessage ? [conversation.lastMessage] : [];
    return {
        chat,
        lastMessage: applyPendingMessages(chat, storedMessages, outboxItems).at(-1),
        unreadCount: conversation ? getUnreadCount(conversation, readSeqs) : 0,
    };
}

function getActivityTimeMs({ lastMessage }: ChatSummary): number {
    return lastMessage ? Date.parse(lastMessage.content.createdAt) : 0;
}

function getSectionHeading(chat: Chat, { me, contacts }: ChatListInput): SectionHeading {
    if (chat.isFarmChat) return { rank: 0, key: 'farm' };
    const farmLink = findContact(contacts, chat) ?? chat.conversation;
    if (!farmLink || chat.conversation?.isClosed) return { rank: Infinity, key: 'closed', title: 'Closed' };
    return getFarmLinkHeading(farmLink, me);
}
