import type { Conversation, Me } from '@api/schema';

import type { OutboxItem } from '../outbox/outboxItem';
import { type Chat, describeConversation, describeNewChat, isTargetOfChat } from './chatTarget';
import { isMessageItem } from './messageSender';
import { applyPendingMessages, type LocalMessage } from './pendingMessages';
import { getUnreadCount, type LocalReadSeqs } from './readMarkers';

export interface ChatSummary {
    chat: Chat;
    lastMessage?: LocalMessage;
    unreadCount: number;
}

export interface ChatSection {
    key: string;
    /** The farm chat's section has none. */
    title?: string;
    data: ChatSummary[];
}

interface ChatListInput {
    me: Me;
    conversations: Conversation[];
    outboxItems: OutboxItem[];
    readSeqs: LocalReadSeqs;
}

type SectionHeading = Omit<ChatSection, 'data'> & { rank: number };

/** Returns the farm chat, members, service providers, each other farm and closed chats, each by latest message. */
export function buildChatSections(input: ChatListInput): ChatSection[] {
    const { me, conversations } = input;
    const memberIds = conversations.find(({ kind }) => kind === 'farmGroup')?.participantIds ?? [];
    const summaries = listChats(input)
        .map((chat) => summarizeChat(chat, input))
        .filter(({ chat, lastMessage }) => chat.isFarmChat || lastMessage)
        .sort((left, right) => getActivityTimeMs(right) - getActivityTimeMs(left));
    const sectionsByKey = new Map<string, ChatSection & SectionHeading>();
    for (const summary of summaries) {
        const heading = getSectionHeading(summary.chat, me, memberIds);
        const section = sectionsByKey.get(heading.key) ?? { ...heading, data: [] };
        section.data.push(summary);
        sectionsByKey.set(heading.key, section);
    }
    return [...sectionsByKey.values()].sort((left, right) => left.rank - right.rank);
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

function getSectionHeading({ key, isFarmChat, conversation }: Chat, me: Me, memberIds: string[]): SectionHeading {
    if (isFarmChat) return { rank: 0, key: 'farm' };
    if (conversation?.isClosed) return { rank: 5, key: 'closed', title: 'Closed' };
    if (memberIds.includes(key)) return { rank: 1, key: 'members', title: 'Members' };
    if (!conversation) return { rank: 2, key: 'new', title: 'New' };
    if (conversation.farmId === me.farm?.id) return { rank: 3, key: 'providers', title: 'Service providers' };
    return { rank: 4, key: conversation.farmId, title: conversation.farmName };
}
