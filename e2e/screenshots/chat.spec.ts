import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { readResponse } from '@api/httpClient';
import { createFarmWithMembers } from '@dev/apiUser';
import { openDirectConversation, postMessage } from '@dev/chat';
import { addFriend } from '@dev/friendships';
import { createTeam, createUser } from '@test/support/accounts';
import { postNumberedMessages } from '@test/support/chat';

import { captureScreen } from '../support/captureScreen';
import { getChatRow, getComposer, getMessage, openChat, scrollToOldestMessage, sendMessage } from '../support/chat';
import { createDemoFarm, getButton, getText, openTab, setDeviceState, test } from '../support/fixtures';
import { chooseDemoPhotos } from '../support/photos';

test('chat list and conversations', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openTab(page, 'Chat');
    await expect(getText(page, 'Service providers')).toBeVisible();
    await captureScreen(page, 'chat-list');

    await getButton(page, 'New chat').click();
    await captureScreen(page, 'chat-new');

    await getButton(page, 'Chat with Paul Hayes').click();
    await expect(getButton(page, 'Chat with Paul Hayes')).toBeHidden();
    await captureScreen(page, 'chat-conversation-empty');

    await getButton(page, 'Back').click();
    await getChatRow(page, 'North Field').click();
    await captureScreen(page, 'chat-conversation');

    await getButton(page, 'Back').click();
    await getChatRow(page, 'Rob Fischer').click();
    await getButton(page, 'Add photo').click();
    await getButton(page, 'Gallery').click();
    await chooseDemoPhotos(page, 'gully', 'pond');
    await getComposer(page).fill('While you are here, could you look at this cover too? It has cracked right across.');
    await captureScreen(page, 'chat-draft');

    await setDeviceState(page, { isAirplaneMode: true });
    await getButton(page, 'Send').click();
    await captureScreen(page, 'chat-photos-pending');
});

test('unsent messages and a closed chat', async ({ openPhone }) => {
    const [{ anna, farm }, rob] = await Promise.all([createTeam(), createUser('Rob Fischer')]);
    const { id } = await addFriend(anna, farm.id, rob);
    await postMessage(rob, await openDirectConversation(rob, anna), { text: 'Which way in with the trailer?' });
    const page = await openPhone(anna);
    await openChat(page, 'Rob Fischer');
    await expect(getMessage(page, 'Which way in with the trailer?')).toBeVisible();
    await setDeviceState(page, { isAirplaneMode: true });
    await sendMessage(page, 'Mind the power line');
    await getComposer(page).fill('I’ll open the gate');
    await captureScreen(page, 'chat-offline');

    await getButton(page, 'Back').click();
    await captureScreen(page, 'chat-list-offline');

    await getChatRow(page, 'Rob Fischer').click();
    await readResponse(rob.api.DELETE('/friendships/{id}', { params: { path: { id } } }));
    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getText(page, 'Not sent: Message')).toBeVisible();
    await expect(getText(page, 'Not sent: Message')).toBeHidden();
    await captureScreen(page, 'chat-closed');

    await getMessage(page, 'Mind the power line').click();
    await captureScreen(page, 'chat-message-actions');
});

test('long names, missing attachments and a long history', async ({ openPhone }) => {
    const longName = 'Maximiliane Charlotte von Hohenberg-Lindenthal';
    const farmName = 'Hohenberg-Lindenthal Arable and Livestock Partnership';
    const [anna, maximiliane, tom] = await Promise.all([
        createUser('Anna Berg'),
        createUser(longName),
        createUser('Tom Keller'),
    ]);
    const farm = await createFarmWithMembers(farmName, anna, [maximiliane, tom]);
    await postMessage(tom, farm.id, { kind: 'photo', photoId: randomUUID() });
    await readResponse(tom.api.DELETE('/me'));
    await postMessage(maximiliane, farm.id, { kind: 'placemark', placemarkId: randomUUID() });
    await postMessage(maximiliane, farm.id, { text: `https://parts.example/${'drive-belt'.repeat(8)}` });
    await postNumberedMessages(maximiliane, await openDirectConversation(maximiliane, anna), 120);
    const page = await openPhone(anna);
    await openTab(page, 'Chat');
    await expect(getChatRow(page, longName)).toBeVisible();
    await captureScreen(page, 'chat-list-long-names');

    await getChatRow(page, farmName).click();
    await captureScreen(page, 'chat-conversation-long-names');

    await getButton(page, 'Back').click();
    await setDeviceState(page, { isAirplaneMode: true });
    await getChatRow(page, longName).click();
    await expect(async () => {
        await scrollToOldestMessage(page);
        await expect(getButton(page, 'Try again')).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    await captureScreen(page, 'chat-older-messages-offline');
});

test('empty, loading and failed chat lists', async ({ openPhone }) => {
    const { anna, tom } = await createTeam();
    const page = await openPhone(anna);
    await openTab(page, 'Chat');
    await expect(getText(page, 'No direct chats yet')).toBeVisible();
    await captureScreen(page, 'chat-list-empty');

    const loadingPage = await openPhone(tom, { preparePage: (newPage) => newPage.route('**/conversations', () => {}) });
    await openTab(loadingPage, 'Chat');
    await captureScreen(loadingPage, 'chat-list-loading');

    const failedPage = await openPhone(tom, {
        preparePage: (newPage) => newPage.route('**/conversations', (route) => route.abort()),
    });
    await openTab(failedPage, 'Chat');
    await captureScreen(failedPage, 'chat-list-error');
});

test("a service provider's chats", async ({ openPhone }) => {
    const { rob } = await createDemoFarm();
    const page = await openPhone(rob);
    await openTab(page, 'Chat');
    await expect(getChatRow(page, 'Anna Berg')).toBeVisible();
    await captureScreen(page, 'chat-list-provider');

    await getChatRow(page, 'Anna Berg').click();
    await captureScreen(page, 'chat-conversation-provider');
});

test('chat lists without anyone to chat with', async ({ openPhone }) => {
    const [anna, rob] = await Promise.all([createUser('Anna Berg'), createUser('Rob Fischer')]);
    await createFarmWithMembers('North Field', anna, []);
    const ownerPage = await openPhone(anna);
    await openTab(ownerPage, 'Chat');
    await captureScreen(ownerPage, 'chat-list-no-members');

    const providerPage = await openPhone(rob);
    await getButton(providerPage, /service provider/).click();
    await getButton(providerPage, 'Open Headland').click();
    await openTab(providerPage, 'Chat');
    await captureScreen(providerPage, 'chat-list-provider-empty');
});

test('conversation that is no longer accessible', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await openChat(page, 'North Field');
    await page.route('**/conversations', (route) => route.fulfill({ json: { items: [] } }));
    await page.evaluate(() => window.headland.services.sync.synchronizeState());
    await expect(getText(page, 'Chat not available')).toBeVisible();
    await captureScreen(page, 'chat-unavailable');
});
