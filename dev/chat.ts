import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { readResponse } from '@api/httpClient';
import type { Message, MessageCreation } from '@api/schema';

import type { ApiUser } from './apiUser';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

/** Returns the id of the direct conversation of the two users. */
export async function openDirectConversation({ api }: ApiUser, peer: ApiUser): Promise<string> {
    return (await readResponse(api.POST('/conversations', { body: { userId: peer.user.id } }))).id;
}

/** Sends a text message, or another kind if content says so. */
export function postMessage(
    { api }: ApiUser,
    conversationId: string,
    content: Partial<MessageCreation>,
): Promise<Message> {
    return readResponse(
        api.POST('/messages', { body: { id: randomUUID(), conversationId, kind: 'text', ...content } }),
    );
}

/** Moves the user's read marker to message. */
export async function markRead({ serverUrl, token }: ApiUser, { conversationId, seq }: Message): Promise<void> {
    const socket = io(serverUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
    try {
        await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('read', { conversationId, seq });
    } finally {
        socket.disconnect();
    }
}
