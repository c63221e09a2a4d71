import type { Conversation, Person } from '@api/schema';
import { FORMER_MEMBER_NAME } from '@util/text';

/** Identifies a chat. A direct chat can be addressed by its recipient before the server has created it. */
export type ChatTarget = { conversationId: string } | { recipient: Person };

/** A conversation from one user's point of view, or a direct chat whose first message has not been sent. */
export interface Chat {
    /** The other user's id, or the id of the farm chat. It is the same before and after the conversation exists. */
    key: string;
    target: ChatTarget;
    title: string;
    isFarmChat: boolean;
    /** Undefined for the farm chat and for a former member. */
    peer?: Person;
    conversation?: Conversation;
}

export function describeConversation(conversation: Conversation, ownUserId: string): Chat {
    const { id, kind, farmName, participantIds, participants } = conversation;
    const target = { conversationId: id };
    if (kind === 'farmGroup') return { key: id, target, title: farmName, isFarmChat: true, conversation };
    const key = participantIds.find((userId) => userId !== ownUserId) ?? id;
    const peer = participants.find(({ userId }) => userId === key);
    return { key, target, title: peer?.displayName ?? FORMER_MEMBER_NAME, isFarmChat: false, peer, conversation };
}

/** A closed conversation does not match a recipient, because the two users may now share another farm. */
export function findConversation(
    conversationsById: Record<string, Conversation>,
    target: ChatTarget,
): Conversation | undefined {
    if ('conversationId' in target) return conversationsById[target.conversationId];
    return Object.values(conversationsById).find(
        ({ kind, isClosed, participantIds }) =>
            kind === 'direct' && !isClosed && participantIds.includes(target.recipient.userId),
    );
}

export function describeNewChat(recipient: Person): Chat {
    return {
        key: recipient.userId,
        target: { recipient },
        title: recipient.displayName,
        isFarmChat: false,
        peer: recipient,
    };
}

export function isTargetOfChat(target: ChatTarget, chat: Chat): boolean {
    return 'conversationId' in target
        ? target.conversationId === chat.conversation?.id
        : target.recipient.userId === chat.key && !chat.conversation?.isClosed;
}
