import { expect } from '@playwright/test';

import { createFarmWithMembers } from '@dev/apiUser';
import { requestFriendship } from '@dev/friendships';
import { createTeam, createUser } from '@test/support/accounts';

import { openMoreItem } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, setDeviceState, test } from '../support/fixtures';

test('as an admin', async ({ openPhone }) => {
    const { anna, farm } = await createDemoFarm();
    await requestFriendship(anna, farm.id, await createUser('Bartholomew Featherstonehaugh Agricultural Services'));
    const page = await openPhone(anna);
    await openMoreItem(page, 'Friends');
    await captureScreen(page, 'friends-admin');

    await getButton(page, 'Remove Rob Fischer').click();
    await captureScreen(page, 'friends-remove');
});

test('adding the first friend', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await openMoreItem(page, 'Friends');
    await captureScreen(page, 'friends-empty');

    await getButton(page, 'Add a friend').click();
    await page.getByRole('textbox', { name: 'Friend code' }).fill('T3WD 8HPZ');
    await getButton(page, 'Send request').click();
    await expect(getText(page, 'Nobody has this friend code')).toBeVisible();
    await captureScreen(page, 'friends-add');
});

test('as a member, offline', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).paul);
    await openMoreItem(page, 'Friends');
    await expect(getText(page, 'Rob Fischer')).toBeVisible();
    await setDeviceState(page, { isAirplaneMode: true });
    await captureScreen(page, 'friends-member');
});

test('as a provider', async ({ openPhone }) => {
    const [{ rob }, neighbour] = await Promise.all([createDemoFarm(), createUser('Nina Holt')]);
    const { id } = await createFarmWithMembers('Willow Fen Farm', neighbour, []);
    await requestFriendship(neighbour, id, rob);
    const page = await openPhone(rob, { device: { areNotificationsAllowed: false } });
    await openMoreItem(page, 'Friends');
    await captureScreen(page, 'friends-provider');
});
