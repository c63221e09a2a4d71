import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import { openDirectConversation, postMessage } from '@dev/chat';
import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';
import { addFriend } from '@dev/friendships';
import { CACHED_CONVERSATION_COUNT } from '@services/chat/messageHistory';
import { createTeam, createUser } from '@test/support/accounts';
import {
    createRange,
    getCachedSeqs,
    getChat,
    getShownMessages,
    getShownSections,
    getShownUnreadCount,
    postNumberedMessages,
} from '@test/support/chat';
import { removeMember } from '@test/support/membership';
import { type Phone, reconnectPhone, restartApp, startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

async function runWhileOffline(phone: Phone, operation: () => Promise<unknown>) {
    phone.platform.network.setOnline(false);
    await operation();
    await reconnectPhone(phone);
}

test('an open conversation fetches the messages that it missed', async () => {
    const { anna, tom, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 3);
    const phone = await startPhone(tom);
    phone.chat.messages.retainConversation(farm.id);

    await runWhileOffline(phone, () => postNumberedMessages(anna, farm.id, 60));

    expect(getCachedSeqs(phone, farm.id)).toEqual(createRange(1, 63));
});

test('nothing is missing or doubled after a gap of 260 messages', async () => {
    const { anna, tom, maria, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 3);
    const phone = await startPhone(tom);
    phone.chat.messages.retainConversation(farm.id);

    await runWhileOffline(phone, () =>
        Promise.all([anna, maria].map((user) => postNumberedMessages(user, farm.id, 130))),
    );
    for (let pageCount = 0; pageCount < 5; pageCount += 1) await phone.chat.loadOlderMessages(farm.id);

    expect(getCachedSeqs(phone, farm.id)).toEqual(createRange(1, 263));
    expect(getShownUnreadCount(phone, farm.id)).toBe(263);
});

test('opening a conversation loads it back to the first unread message', async () => {
    const { anna, tom, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 60);
    const phone = await startPhone(tom);
    phone.chat.messages.retainConversation(farm.id);

    await phone.chat.loadUnreadMessages(farm.id, 4);

    expect(getCachedSeqs(phone, farm.id)).toEqual(createRange(5, 60));
});

test('a resynchronization with nothing new transfers no chat data', async () => {
    const { anna, tom, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 3);
    const phone = await startPhone(tom);
    const sendRequest = jest.spyOn(phone.platform.network, 'sendRequest');

    await phone.sync.synchronizeState();

    const responses: Response[] = await Promise.all(sendRequest.mock.results.map(({ value }) => value));
    const chatResponses = responses.filter(({ url }) => /conversations|chat-contacts/.test(url));
    expect(new Set(chatResponses.map(({ status }) => status))).toEqual(new Set([304]));
});

test('messages of a chat that was never opened are readable after an offline restart', async () => {
    const { anna, tom } = await createTeam();
    const conversationId = await openDirectConversation(anna, tom);
    await postMessage(anna, conversationId, { text: 'Bay 2' });
    const phone = await startPhone(tom);
    await phone.platform.device.setForeground(false);

    const restartedPhone = await restartApp(phone, { isOnline: false });

    expect(getShownMessages(restartedPhone, conversationId)).toMatchObject([{ text: 'Bay 2' }]);
});

test('only the farm chat and the most recent conversations keep their messages', async () => {
    const { anna, farm } = await createTeam();
    await postMessage(anna, farm.id, { text: 'Oldest' });
    await Promise.all(
        createRange(1, CACHED_CONVERSATION_COUNT).map(async (number) => {
            const worker = await createUser(`Worker ${number}`);
            await readResponse(worker.api.POST('/farms/join', { body: { inviteCode: farm.inviteCode } }));
            await postMessage(worker, await openDirectConversation(worker, anna), { text: 'Hello' });
        }),
    );

    const phone = await startPhone(anna);

    const cachedIds = Object.keys(phone.chat.messages.store.getState().messagesByConversationId);
    expect(cachedIds).toHaveLength(CACHED_CONVERSATION_COUNT);
    expect(cachedIds).toContain(farm.id);
});

test('a photo that was uploaded while the phone was offline replaces its placeholder', async () => {
    const { anna, tom, farm } = await createTeam();
    const photoId = randomUUID();
    const message = await postMessage(anna, farm.id, { kind: 'photo', photoId });
    const phone = await startPhone(tom);
    phone.chat.messages.retainConversation(farm.id);

    await runWhileOffline(phone, () =>
        uploadDemoPhoto(anna, 'wheat.jpg', { id: photoId, ownerType: 'message', ownerId: message.id }),
    );

    expect(getShownMessages(phone, farm.id)).toMatchObject([{ photo: { id: photoId } }]);
});

test('a rename reaches the chat list', async () => {
    const { anna, tom } = await createTeam();
    const conversationId = await openDirectConversation(anna, tom);
    const phone = await startPhone(anna);

    await readResponse(tom.api.PATCH('/me', { body: { displayName: 'Thomas Keller' } }));

    await waitUntil(() => expect(getChat(phone, conversationId).title).toBe('Thomas Keller'));
});

test('the chat with a deleted account is closed and shows "former member"', async () => {
    const { anna, tom } = await createTeam();
    await postMessage(tom, await openDirectConversation(tom, anna), { text: 'Goodbye' });
    const phone = await startPhone(anna);

    await readResponse(tom.api.DELETE('/me'));

    await waitUntil(() => expect(getShownSections(phone)).toContainEqual(['Closed', 'former member']));
});

test("a removed member's phone drops the farm's chats and messages", async () => {
    const { anna, tom, farm } = await createTeam();
    await postMessage(anna, farm.id, { text: 'The gate code is 4821' });
    const phone = await startPhone(tom);

    await removeMember(anna, farm.id, tom);

    await waitUntil(() => expect([getShownSections(phone), getCachedSeqs(phone, farm.id)]).toEqual([[], []]));
});

test("a friend's chat is listed under the farm's name for the provider and as a provider for the farm", async () => {
    const [{ anna, farm }, rob] = await Promise.all([createTeam(), createUser('Rob Fischer')]);
    await addFriend(anna, farm.id, rob);
    await postMessage(rob, await openDirectConversation(rob, anna), { text: 'Hello' });

    const [annaPhone, robPhone] = await Promise.all([startPhone(anna), startPhone(rob)]);

    expect(getShownSections(robPhone)).toEqual([['North Field', 'Anna Berg']]);
    expect(getShownSections(annaPhone)).toContainEqual(['Service providers', 'Rob Fischer']);
});
