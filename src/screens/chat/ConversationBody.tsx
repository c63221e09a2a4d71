import { type ReactElement, useMemo, useState } from 'react';

import { useStore } from 'zustand';

import EmptyState from '@components/EmptyState';
import LoadingState from '@components/LoadingState';
import PhotoViewer from '@components/PhotoViewer';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import type { Chat } from '@services/chat/chatTarget';
import { hasOlderMessages } from '@services/chat/messageSequence';
import { applyPendingMessages } from '@services/chat/pendingMessages';
import { buildTimeline } from '@services/chat/timeline';

import MessageActionsSheet from './MessageActionsSheet';
import MessageList from './MessageList';
import OlderMessagesStatus from './OlderMessagesStatus';
import { useMessageHistory } from './useMessageHistory';

/** The area between the header and the composer. */
export default function ConversationBody({ chat }: { chat: Chat }): ReactElement {
    const ownUserId = useMe().user.id;
    const { items: outboxItems } = useStore(useServices().outbox.store);
    const { messages, unreadBoundary, newMessagesState, olderMessagesState } = useMessageHistory(chat.conversation?.id);
    const [selectedMessageId, setSelectedMessageId] = useState<string>();
    const [viewedPhotoId, setViewedPhotoId] = useState<string>();

    const entries = useMemo(
        () => buildTimeline(applyPendingMessages(chat, messages, outboxItems), ownUserId, unreadBoundary),
        [chat, messages, outboxItems, ownUserId, unreadBoundary],
    );
    const selectedEntry = entries.find(({ content }) => content.id === selectedMessageId);

    if (entries.length === 0 && chat.conversation?.lastMessage) {
        return <LoadingState loadState={newMessagesState} errorTitle='Messages could not be loaded' />;
    }
    if (entries.length === 0) {
        const audience = chat.isFarmChat ? `Everyone at ${chat.title}` : `Only you and ${chat.title}`;
        return (
            <EmptyState icon='chatbubble-ellipses' title='No messages yet' text={`${audience} can read this chat.`} />
        );
    }
    return (
        <>
            <MessageList
                chat={chat}
                entries={entries}
                topStatus={
                    hasOlderMessages(messages) ? (
                        <OlderMessagesStatus
                            errorText={olderMessagesState.errorText}
                            onRetry={olderMessagesState.refreshData}
                        />
                    ) : null
                }
                onTopReached={olderMessagesState.refreshData}
                onSelectMessage={setSelectedMessageId}
                onViewPhoto={setViewedPhotoId}
            />
            {selectedEntry && (
                <MessageActionsSheet
                    chat={chat}
                    entry={selectedEntry}
                    onClose={() => setSelectedMessageId(undefined)}
                />
            )}
            {viewedPhotoId && (
                <PhotoViewer
                    photoIds={[viewedPhotoId]}
                    title={chat.title}
                    onClose={() => setViewedPhotoId(undefined)}
                />
            )}
        </>
    );
}
