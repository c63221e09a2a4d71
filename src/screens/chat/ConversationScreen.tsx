import { type ReactElement, useMemo, useState } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';
import { useStore } from 'zustand';

import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import {
    type Chat,
    type ChatTarget,
    describeConversation,
    describeNewChat,
    findConversation,
} from '@services/chat/chatTarget';

import ChatComposer from './ChatComposer';
import ClosedChatNotice from './ClosedChatNotice';
import ConversationBody from './ConversationBody';
import ConversationHeader from './ConversationHeader';
import MissingConversation from './MissingConversation';

export default function ConversationScreen({ route: { params } }: StaticScreenProps<ChatTarget>): ReactElement {
    return (
        <Screen>
            {/* A tap on a notification can replace the params of the open screen. */}
            <ConversationContent
                key={'recipient' in params ? params.recipient.userId : params.conversationId}
                target={params}
            />
        </Screen>
    );
}

function ConversationContent({ target }: { target: ChatTarget }): ReactElement {
    const chat = useChat(target);
    if (!chat) return <MissingConversation />;
    return (
        <>
            <ConversationHeader chat={chat} />
            <OfflineStrip text='Messages will be sent later.' />
            <ConversationBody chat={chat} />
            {chat.conversation?.isClosed ? <ClosedChatNotice chat={chat} /> : <ChatComposer chat={chat} />}
        </>
    );
}

function useChat(initialTarget: ChatTarget): Chat | undefined {
    const ownUserId = useMe().user.id;
    const [target, setTarget] = useState(initialTarget);
    const conversation = useStore(useServices().chat.conversations.store, (state) =>
        findConversation(state.recordsById, target),
    );
    // A recipient matches only an open conversation, but the screen must keep showing one that gets closed.
    if (conversation && 'recipient' in target) setTarget({ conversationId: conversation.id });

    return useMemo(() => {
        if (conversation) return describeConversation(conversation, ownUserId);
        return 'recipient' in target ? describeNewChat(target.recipient) : undefined;
    }, [conversation, ownUserId, target]);
}
