import { readResponse } from '@api/httpClient';
import type { Message, MessageCreation } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { OutboxItem } from '../outbox/outboxItem';
import type { LocalPhoto } from '../photos/photo';
import type { PhotoService } from '../photos/photoService';
import type { Chat, ChatTarget } from './chatTarget';
import type { ConversationList } from './conversationList';

/** The part of a message that is known before the server stores it. */
export type MessageContent = Omit<Message, 'conversationId' | 'seq' | 'photo'>;

export type MessageInput =
    | { kind: 'text'; text: string }
    | { kind: 'photo'; text: string; photo: LocalPhoto }
    | { kind: 'placemark'; placemarkId: string };

interface MessagePayload {
    target: ChatTarget;
    chatTitle: string;
    content: MessageContent;
}

/** Resolves once the message is in the outbox. Rejects if it could not be stored. */
export type SendMessage = (chat: Chat, input: MessageInput) => Promise<void>;

const MESSAGE_ENTITY = 'message.send';

export const MESSAGE_KIND_LABELS = { text: 'Message', photo: 'Photo', placemark: 'Placemark' };

export function isMessageItem(item: OutboxItem): item is OutboxItem<MessagePayload> {
    return item.entity === MESSAGE_ENTITY;
}

export function createMessageSender(
    {
        api,
        clock,
        isSocketReliable,
        outbox,
        photos,
        platform,
        profile,
        socket,
    }: CoreServices & { photos: PhotoService },
    conversations: ConversationList,
    storeMessage: (message: Message) => void,
): SendMessage {
    async function transmitMessage(creation: MessageCreation): Promise<Message> {
        // A message that waited for a socket would block the whole queue.
        if (!isSocketReliable()) return readResponse(api.POST('/messages', { body: creation }));
        return (await socket.emitEvent('message:send', creation)) as Message;
    }

    const command = outbox.defineCommand<MessagePayload>({
        entity: MESSAGE_ENTITY,
        queue: 'commands',
        errorTexts: { forbidden: 'This chat is closed', not_found: 'This chat is no longer available' },
        describePayload: ({ chatTitle, content }) => ({
            title: `${MESSAGE_KIND_LABELS[content.kind]} to ${chatTitle}`,
            text: content.text || undefined,
        }),
        async sendPayload({ target, content }) {
            const conversationId = await conversations.resolveConversationId(target);
            storeMessage(await transmitMessage({ ...content, conversationId }));
        },
    });

    return async ({ key, target, title }, input) => {
        const id = platform.device.generateId();
        const content: MessageContent = {
            id,
            senderId: profile.getUserId() ?? '',
            kind: input.kind,
            text: input.kind === 'placemark' ? '' : input.text.trim(),
            photoId: input.kind === 'photo' ? input.photo.id : null,
            placemarkId: input.kind === 'placemark' ? input.placemarkId : null,
            createdAt: clock.getTimestamp(),
        };
        const referencedIds = content.placemarkId ? [content.placemarkId] : [];
        await command.enqueueItem(
            { target, chatTitle: title, content },
            { recordId: id, referencedIds, createsRecord: true, orderKey: key },
        );
        if (input.kind === 'photo') await photos.enqueueUpload(input.photo, { ownerType: 'message', ownerId: id });
    };
}
