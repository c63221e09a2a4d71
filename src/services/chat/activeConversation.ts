import type { Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { MessageCache } from './messageCache';
import { getLastContiguousSeq } from './messageSequence';
import type { ReadMarkers } from './readMarkers';

/** The read marker at the moment when the user opened a conversation or returned to it from another app. */
export interface UnreadBoundary {
    readSeq: number;
    openedAtMs: number;
}

interface Dependencies extends Pick<CoreServices, 'clock' | 'lifecycle' | 'platform'> {
    messageCache: MessageCache;
    notifications: NotificationService;
    readMarkers: ReadMarkers;
}

/** Until the returned function is called, the conversation's messages are marked read and do not notify. */
export function activateConversation(
    { clock, lifecycle, messageCache, notifications, platform, readMarkers }: Dependencies,
    conversationId: string,
    onBoundaryChange?: (boundary: UnreadBoundary) => void,
): Unsubscribe {
    function markMessagesRead(): void {
        if (!platform.device.isInForeground()) return;
        readMarkers.markRead(conversationId, getLastContiguousSeq(messageCache.getMessages(conversationId)));
    }

    function startReading(): void {
        onBoundaryChange?.({ readSeq: readMarkers.getReadSeq(conversationId), openedAtMs: clock.getNowMs() });
        markMessagesRead();
    }

    const subscriptions = [
        notifications.suppressConversation(conversationId),
        messageCache.store.subscribe(markMessagesRead),
        lifecycle.enteredForeground.addListener(startReading),
    ];
    startReading();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
