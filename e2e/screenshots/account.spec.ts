import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createFarmWithMembers, signInByEmail } from '@dev/apiUser';
import { requestFriendship } from '@dev/friendships';
import { createTeam, createUser, getServerUrl } from '@test/support/accounts';
import { invalidateToken, removeMember } from '@test/support/membership';

import {
    addVirtualAuthenticator,
    answerDialog,
    enqueueOfflineChange,
    fillField,
    openMoreItem,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, setDeviceState, test } from '../support/fixtures';

async function captureMoreItem(page: Page, title: string, name: string) {
    await openMoreItem(page, title);
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
}

async function captureDialog(page: Page, buttonLabel: string, name: string) {
    await getButton(page, buttonLabel).click();
    await captureScreen(page, name);
    await answerDialog(page, 'Cancel');
}

test('farm setup', async ({ openPhone }) => {
    const rob = await signInByEmail(getServerUrl(), `rob@${randomUUID().slice(0, 6)}.example`);
    const page = await openPhone(rob);
    await expect(getText(page, 'Welcome to Headland')).toBeVisible();
    await captureScreen(page, 'farm-setup');

    await fillField(page, 'Your name', 'Rob Fischer');
    await fillField(page, 'Invite code', 'K7RM 4XQ9');
    await getButton(page, 'Join').click();
    await expect(getText(page, 'No farm has this code')).toBeVisible();
    await captureScreen(page, 'farm-setup-wrong-code');

    await getButton(page, /service provider/).click();
    await expect(getButton(page, 'Open Headland')).toBeVisible();
    await captureScreen(page, 'farm-setup-provider');

    await getButton(page, 'Open Headland').click();
    const { anna, farm } = await createTeam();
    await captureMoreItem(page, 'Create or join a farm', 'farm-setup-later');
    await requestFriendship(anna, farm.id, rob);
    await captureScreen(page, 'more-provider');
});

test('farm setup with a poor connection', async ({ openPhone }) => {
    const page = await openPhone(await createUser('Rob Fischer'), {
        preparePage: (newPage) => newPage.route('**/friendships', () => {}),
    });
    await captureScreen(page, 'farm-setup-loading');

    await setDeviceState(page, { isAirplaneMode: true });
    await page.reload();
    await expect(getText(page, 'Welcome to Headland')).toBeVisible();
    await captureScreen(page, 'farm-setup-offline');
});

test('admin', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await captureMoreItem(page, 'Profile', 'profile');
    await captureScreen(page, 'more');
    await captureMoreItem(page, 'Delete account', 'delete-account-owner');

    await openMoreItem(page, 'Members');
    await captureScreen(page, 'members');
    await captureDialog(page, 'Replace code', 'members-replace-code');
    await getButton(page, /^Tom Keller/).click();
    await captureScreen(page, 'members-actions');
    await captureDialog(page, 'Remove from farm', 'members-remove');
    await captureDialog(page, 'Hand over the farm', 'members-hand-over');
});

test('member', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    const page = await openPhone(tom);
    await captureMoreItem(page, 'Delete account', 'delete-account');
    await enqueueOfflineChange(page);
    await captureMoreItem(page, 'Members', 'members-offline');
    await captureScreen(page, 'more-offline');
    await captureDialog(page, 'Sign out', 'sign-out-unsent');

    await removeMember(anna, farm.id, tom);
    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getText(page, 'no longer in North Field')).toBeVisible();
    await captureScreen(page, 'removed-member');

    await invalidateToken(tom);
    await expect(getText(page, 'You were signed out')).toBeVisible();
    await captureScreen(page, 'sign-in-expired');
});

test('only member, with long names', async ({ openPhone }) => {
    const owner = await createUser('Maximiliane Featherstonehaugh-Cholmondeley of Great Snoring');
    await createFarmWithMembers('Upper Wraxall and Lower Slaughter Agricultural Cooperative', owner, []);
    const page = await openPhone(owner, { device: { areNotificationsAllowed: false } });
    await captureMoreItem(page, 'Members', 'members-empty');
    await captureScreen(page, 'more-long-names');
    await openMoreItem(page, 'Delete account');
    await captureScreen(page, 'delete-account-with-farm');
    await captureDialog(page, 'Delete my account', 'delete-account-confirmation');
});

test('passkeys', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).tom, {
        preparePage: (newPage) => newPage.route('**/me/passkeys', () => {}),
    });
    await addVirtualAuthenticator(page, { isSynced: true });
    await openMoreItem(page, 'Passkeys');
    await captureScreen(page, 'passkeys-loading');

    await page.route('**/me/passkeys', (route) => route.abort());
    await page.reload();
    await openMoreItem(page, 'Passkeys');
    await captureScreen(page, 'passkeys-error');

    await page.unrouteAll();
    await getButton(page, 'Try again').click();
    await captureScreen(page, 'passkeys-empty');

    await getButton(page, 'Add a passkey').click();
    await getButton(page, 'Dismiss notice').click();
    await captureScreen(page, 'passkeys');
});

for (const { title, name, urlPattern } of [
    { title: 'Members', name: 'members', urlPattern: '**/members' },
    { title: 'Friends', name: 'friends', urlPattern: '**/friendships' },
]) {
    test(`${name} that are not loaded`, async ({ openPhone }) => {
        const page = await openPhone((await createTeam()).anna, {
            preparePage: (newPage) => newPage.route(urlPattern, () => {}),
        });
        await captureMoreItem(page, title, `${name}-loading`);

        await page.route(urlPattern, (route) => route.abort());
        await page.reload();
        await captureMoreItem(page, title, `${name}-error`);
    });
}
