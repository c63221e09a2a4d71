import type { IconSource } from '@components/Icon';
import type { ChatSummary } from '@services/chat/chatSections';
import type { Chat } from '@services/chat/chatTarget';
import type { Draft } from '@services/chat/drafts';
import { MESSAGE_KIND_LABELS } from '@services/chat/messageSender';
import { FORMER_MEMBER_NAME, getFirstName } from '@util/text';

import { findSender } from './chatTexts';

/** The second line of a row in the chat list. */
interface ChatPreview {
    prefix: string;
    text: string;
    icon?: IconSource;
    isDraft?: boolean;
}

interface PreviewContext {
    ownUserId: string;
    draft?: Draft;
    /** The name of the last message's placemark, if the user can see it. */
    placemarkName?: string;
}

const KIND_ICONS = { text: undefined, photo: 'camera', placemark: 'location' } as const;

export function getChatPreview(
    { chat, lastMessage, unreadCount }: ChatSummary,
    { ownUserId, draft, placemarkName }: PreviewContext,
): ChatPreview {
    const draftText = draft?.text.trim() || (draft?.photos.length ? MESSAGE_KIND_LABELS.photo : '');
    if (draftText && unreadCount === 0)
        return { prefix: 'Draft: ', text: collapseWhitespace(draftText), isDraft: true };
    if (!lastMessage) return { prefix: '', text: 'No messages yet' };
    const { kind, text, senderId } = lastMessage.content;
    return {
        prefix: senderId === ownUserId ? 'You: ' : formatSenderPrefix(chat, senderId),
        text: collapseWhitespace(text) || placemarkName || MESSAGE_KIND_LABELS[kind],
        icon: chat.conversation?.isClosed ? 'lock-closed' : KIND_ICONS[kind],
    };
}

function formatSenderPrefix(chat: Chat, senderId: string): string {
    if (!chat.isFarmChat) return '';
    const sender = findSender(chat, senderId);
    return `${sender ? getFirstName(sender.displayName) : FORMER_MEMBER_NAME}: `;
}

function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}
