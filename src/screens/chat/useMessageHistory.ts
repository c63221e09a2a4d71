import { useCallback, useEffect, useState } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import { describeError } from '@api/errors';
import type { Message } from '@api/schema';
import { useServices } from '@hooks/useServices';
import type { UnreadBoundary } from '@services/chat/activeConversation';
import { NO_MESSAGES } from '@services/chat/messageCache';

interface MessageHistoryView {
    messages: Message[];
    unreadBoundary?: UnreadBoundary;
    /** Why the latest request failed. */
    errorText?: string;
    loadNewMessages(): Promise<void>;
    loadOlderMessages(): Promise<void>;
}

/** Loads a conversation's messages while the screen is mounted, and marks them read while it is focused. */
export function useMessageHistory(conversationId: string | undefined): MessageHistoryView {
    const { chat } = useServices();
    const messages = useStore(chat.messages.store, () =>
        conversationId ? chat.messages.getMessages(conversationId) : NO_MESSAGES,
    );
    const [unreadBoundary, setUnreadBoundary] = useState<UnreadBoundary>();
    const [errorText, setErrorText] = useState<string>();

    const runRequest = useCallback(
        async (loadMessages: (id: string) => Promise<void>) => {
            if (!conversationId) return;
            setErrorText(undefined);
            await loadMessages(conversationId).catch((error: unknown) => setErrorText(describeError(error)));
        },
        [conversationId],
    );

    useEffect(
        () => (conversationId ? chat.messages.retainConversation(conversationId) : undefined),
        [chat, conversationId],
    );

    useFocusEffect(
        useCallback(() => {
            if (!conversationId) return undefined;
            return chat.activateConversation(conversationId, (boundary) => {
                setUnreadBoundary(boundary);
                void runRequest((id) => chat.loadUnreadMessages(id, boundary.readSeq));
            });
        }, [chat, conversationId, runRequest]),
    );

    return {
        messages,
        unreadBoundary,
        errorText,
        loadNewMessages: () => runRequest(chat.loadNewMessages),
        loadOlderMessages: () => runRequest(chat.loadOlderMessages),
    };
}
