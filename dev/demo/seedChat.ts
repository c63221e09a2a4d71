import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { readResponse } from '@api/httpClient';
import type { MessageCreation } from '@api/schema';

import type { ApiUser } from '../apiUser';
import { markRead, openDirectConversation, postMessage } from '../chat';
import { type DemoMessage, DIRECT_CHATS, FARM_CHAT_MESSAGES } from './demoMessages';
import type { DemoFarm } from './demoPeople';
import { uploadDemoPhoto } from './uploadDemoPhoto';

export async function seedChat(demoFarm: DemoFarm): Promise<void> {
    await Promise.all([
        seedMessages(demoFarm, demoFarm.farm.id, FARM_CHAT_MESSAGES),
        ...DIRECT_CHATS.map(async ({ peer, messages }) =>
            seedMessages(demoFarm, await openDirectConversation(demoFarm.anna, demoFarm[peer]), messages),
        ),
    ]);
}

async function seedMessages(demoFarm: DemoFarm, conversationId: string, demoMessages: DemoMessage[]): Promise<void> {
    for (const demoMessage of demoMessages) {
        const { ageMinutes, text, photoFileName, readers = [] } = demoMessage;
        const sender = demoFarm[demoMessage.sender];
        const createdAt = subMinutes(Date.now(), ageMinutes).toISOString();
        const attachment = await buildAttachment(sender, demoMessage);
        const message = await postMessage(sender, conversationId, { text, createdAt, ...attachment });
        if (photoFileName && message.photoId) {
            await uploadDemoPhoto(sender, photoFileName, {
                id: message.photoId,
                ownerType: 'message',
                ownerId: message.id,
            });
        }
        for (const reader of readers) await markRead(demoFarm[reader], message);
    }
}

async function buildAttachment(
    { api }: ApiUser,
    { photoFileName, placemarkName }: DemoMessage,
): Promise<Partial<MessageCreation>> {
    if (photoFileName) return { kind: 'photo', photoId: randomUUID() };
    if (!placemarkName) return {};
    const { items: placemarks } = await readResponse(api.GET('/placemarks'));
    return { kind: 'placemark', placemarkId: placemarks.find(({ name }) => name === placemarkName)?.id };
}
