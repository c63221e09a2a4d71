import { useCallback, useEffect, useState } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import { describeError } from '@api/errors';
import type { Message } from '@api/schema';
import type { LoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';
import type { UnreadBoundary } from '@services/chat/activeConversation';
import { NO_MESSAGES } from '@services/chat/messageCache';

type RequestState = Omit<LoadState, 'isLoaded'>;

interface MessageHistoryView {
    messages: Message[];
    unreadBoundary?: UnreadBoundary;
    newMessagesState: RequestState;
    olderMessagesState: RequestState;
}

/** Loads a conversation's messages while the screen is mounted, and marks them read while it is focused. */
export function useMessageHistory(conversationId: string | undefined): MessageHistoryView {
    const { chat } = useServices();
    const messages = useStore(chat.messages.store, () =>
        conversationId ? chat.messages.getMessages(conversationId) : NO_MESSAGES,
    );
    const [unreadBoundary, setUnreadBoundary] = useState<UnreadBoundary>();
    const [newErrorText, requestNewMessages] = useRequest(conversationId);
    const [olderErrorText, requestOlderMessages] = useRequest(conversationId);

    useEffect(
        () => (conversationId ? chat.messages.retainConversation(conversationId) : undefined),
        [chat, conversationId],
    );

    useFocusEffect(
        useCallback(() => {
            if (!conversationId) return undefined;
            return chat.activateConversation(conversationId, (boundary) => {
                setUnreadBoundary(boundary);
                void requestNewMessages((id) => chat.loadUnreadMessages(id, boundary.readSeq));
            });
        }, [chat, conversationId, requestNewMessages]),
    );

    return {
        messages,
        unreadBoundary,
        newMessagesState: { errorText: newErrorText, refreshData: () => requestNewMessages(chat.loadNewMessages) },
        olderMessagesState: {
            errorText: olderErrorText,
            refreshData: () => requestOlderMessages(chat.loadOlderMessages),
        },
    };
}

type RunRequest = (loadMessages: (conversationId: string) => Promise<void>) => Promise<void>;

/** Returns why the latest request failed, and the function that runs one. */
function useRequest(conversationId: string | undefined): [string | undefined, RunRequest] {
    const [errorText, setErrorText] = useState<string>();

    const runRequest = useCallback<RunRequest>(
        async (loadMessages) => {
            if (!conversationId) return;
            setErrorText(undefined);
            await loadMessages(conversationId).catch((error: unknown) => setErrorText(describeError(error)));
        },
        [conversationId],
    );

    return [errorText, runRequest];
}
