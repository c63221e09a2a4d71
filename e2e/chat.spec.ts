import { expect, type Page } from '@playwright/test';

import { markRead, postMessage } from '@dev/chat';
import { createPlacemark } from '@dev/placemarks';
import { createTeam, createUser } from '@test/support/accounts';
import { postNumberedMessages } from '@test/support/chat';
import { shareFix } from '@test/support/fixes';

import { openMoreItem } from './support/account';
import { getMessage, openChat, scrollToOldestMessage, sendMessage } from './support/chat';
import { getButton, getText, openTab, setDeviceState, test } from './support/fixtures';
import { getMemberMarker } from './support/map';

async function startDirectChat(page: Page, displayName: string) {
    await openTab(page, 'Chat');
    await getButton(page, 'New chat').click();
    await getButton(page, `Chat with ${displayName}`).click();
}

test('acceptance check 10: a friend chats with the admin and sees a shared placemark but no positions', async ({
    openPhone,
}) => {
    const [{ anna, tom, farm }, rob] = await Promise.all([createTeam(), createUser('Rob Fischer')]);
    await createPlacemark(anna, farm.id, { name: 'Workshop', type: 'other' });
    await createPlacemark(anna, farm.id, { name: 'Diesel tank', type: 'fuel', lat: 52.419 });
    await shareFix(tom, { lat: 52.4187, lng: 0.2616 });
    const [adminPage, friendPage] = await Promise.all([openPhone(anna), openPhone(rob)]);
    await expect(getMemberMarker(adminPage, 'Tom Keller')).toBeVisible();

    await test.step('link by friend code', async () => {
        await getButton(friendPage, /service provider/).click();
        const friendCode = await getText(friendPage, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
        await getButton(friendPage, 'Open Headland').click();
        await openMoreItem(adminPage, 'Friends');
        await getButton(adminPage, 'Add a friend').click();
        await adminPage.getByRole('textbox', { name: 'Friend code' }).fill(friendCode);
        await getButton(adminPage, 'Send request').click();
        await openMoreItem(friendPage, 'Friends');
        await getButton(friendPage, 'Accept North Field').click();
        for (const page of [adminPage, friendPage]) await getButton(page, 'Back').click();
    });

    await test.step('chat in both directions', async () => {
        await startDirectChat(friendPage, 'Anna Berg');
        await sendMessage(friendPage, 'Where shall I drop the belts?');
        await openChat(adminPage, 'Rob Fischer');
        await expect(getMessage(adminPage, 'Where shall I drop the belts?')).toBeVisible();
        await sendMessage(adminPage, 'Here, please');
        await expect(getMessage(friendPage, 'Here, please')).toBeVisible();
    });

    await test.step('share a placemark', async () => {
        await getButton(adminPage, 'Send a placemark').click();
        await getText(adminPage, 'Workshop').click();
        await getButton(adminPage, 'Share placemark').click();
        await getButton(friendPage, /Workshop.*Show on map/).click();
    });

    await expect(getButton(friendPage, 'Workshop, Other')).toBeVisible();
    await expect(getButton(friendPage, /Diesel tank/)).toHaveCount(0);
    await expect(getMemberMarker(friendPage, 'Tom Keller')).toHaveCount(0);
    const { response } = await rob.api.GET('/farms/{farmId}/locations', { params: { path: { farmId: farm.id } } });
    expect(response.status).toBe(404);
});

test('a first message written in airplane mode is pending and then delivered', async ({ openPhone }) => {
    const { tom } = await createTeam();
    const page = await openPhone(tom);
    await openTab(page, 'Chat');
    await expect(getButton(page, 'Start a chat')).toBeVisible();
    await setDeviceState(page, { isAirplaneMode: true });
    await startDirectChat(page, 'Anna Berg');
    await sendMessage(page, 'Tank is nearly full');
    await expect(getText(page, 'Pending')).toBeVisible();

    await setDeviceState(page, { isAirplaneMode: false });

    await expect(getText(page, /Pending|Not sent/)).toBeHidden();
    await expect(getMessage(page, 'Tank is nearly full')).toHaveCount(1);
});

test('a conversation opens at its first unread message', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 20);
    await markRead(tom, await postMessage(anna, farm.id, { text: 'Last read' }));
    await postMessage(anna, farm.id, { text: 'First unread' });
    await postNumberedMessages(anna, farm.id, 70);
    const page = await openPhone(tom);

    await openChat(page, 'North Field');

    await expect(getText(page, 'New messages')).toBeInViewport();
    await expect(getMessage(page, 'First unread')).toBeInViewport();
});

test('older messages load on scroll', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    await postNumberedMessages(anna, farm.id, 60);
    await markRead(tom, await postMessage(anna, farm.id, { text: 'Last read' }));
    const page = await openPhone(tom);
    await openChat(page, 'North Field');

    await expect(async () => {
        await scrollToOldestMessage(page);
        await expect(getMessage(page, 'Load 1')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
});

test("a long press copies a message's text", async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    await postMessage(anna, farm.id, { text: 'The gate code is 4821' });
    const page = await openPhone(tom);
    await openChat(page, 'North Field');

    await getMessage(page, 'The gate code is 4821').click({ delay: 700 });
    await getButton(page, 'Copy text').click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('The gate code is 4821');
});
