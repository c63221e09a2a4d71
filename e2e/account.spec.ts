import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createFarmWithMembers } from '@dev/apiUser';
import { createTeam, createUser } from '@test/support/accounts';
import { UNSENT_PLACEMARK } from '@test/support/unsentChange';
import { formatShortCode } from '@util/text';

import { answerDialog, enqueueOfflineChange, fillField, openMoreItem } from './support/account';
import { createDemoFarm, getButton, getText, openTab, setDeviceState, test } from './support/fixtures';
import { signInWithCode } from './support/signIn';

const SHORT_CODE_PATTERN = /[2-9A-HJKMNP-Z]{4} [2-9A-HJKMNP-Z]{4}/;

async function signUp(page: Page, displayName: string) {
    await signInWithCode(page, `${randomUUID()}@example.test`);
    await fillField(page, 'Your name', displayName);
}

async function joinFarm(page: Page, inviteCode: string) {
    await fillField(page, 'Invite code', formatShortCode(inviteCode).toLowerCase());
    await getButton(page, 'Join').click();
}

test('acceptance check 1: a new user creates a farm and finds its invite code under More', async ({ openPhone }) => {
    const page = await openPhone();
    await signUp(page, 'Anna Berg');

    await fillField(page, 'Farm name', 'North Field');
    await getButton(page, 'Create farm').click();

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await expect(getText(page, 'No members yet – share your invite code')).toBeVisible();
    await openTab(page, 'More');
    await expect(getButton(page, 'Profile of Anna Berg')).toBeVisible();
    await expect(getButton(page, /North Field invite code/)).toContainText(SHORT_CODE_PATTERN);
});

test("acceptance check 2: a user who joins appears in the admin's member list within 5 s", async ({ openPhone }) => {
    const anna = await createUser('Anna Berg');
    const farm = await createFarmWithMembers('North Field', anna, []);
    const annasPage = await openPhone(anna);
    await openMoreItem(annasPage, 'Members');
    const tomsPage = await openPhone();
    await signUp(tomsPage, 'Tom Keller');

    await joinFarm(tomsPage, farm.inviteCode);

    await expect(getButton(annasPage, /^Tom Keller/)).toBeVisible({ timeout: 5000 });
    await expect(tomsPage.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a service provider opens the app without a farm and joins one later', async ({ openPhone }) => {
    const { farm } = await createTeam();
    const page = await openPhone();
    await signUp(page, 'Rob Fischer');
    await getButton(page, /I'm a service provider/).click();
    await expect(getButton(page, /Your friend code/)).toContainText(SHORT_CODE_PATTERN);
    await getButton(page, 'Open Headland').click();

    await openMoreItem(page, 'Create or join a farm');
    await joinFarm(page, farm.inviteCode);

    await expect(page.getByRole('switch', { name: 'Share my location' })).toBeVisible();
});

test('a removed member copies an unsent change and cannot return with the old code', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    const [annasPage, tomsPage] = await Promise.all([openPhone(anna), openPhone(tom)]);
    await enqueueOfflineChange(tomsPage);

    await openMoreItem(annasPage, 'Members');
    await getButton(annasPage, /^Tom Keller/).click();
    await getButton(annasPage, 'Remove from farm').click();
    await answerDialog(annasPage, 'Remove from farm');
    await expect(getText(annasPage, 'Tom Keller was removed')).toBeVisible();
    await setDeviceState(tomsPage, { isAirplaneMode: false });

    await expect(getText(tomsPage, 'You are no longer in North Field')).toBeVisible();
    await getButton(tomsPage, /^Copy/).click();
    await expect.poll(() => tomsPage.evaluate(() => navigator.clipboard.readText())).toContain(UNSENT_PLACEMARK.note);
    await getButton(tomsPage, 'Discard and continue').click();
    await joinFarm(tomsPage, farm.inviteCode);
    await expect(getText(tomsPage, 'No farm has this code')).toBeVisible();
});

test('an owner hands the farm over and then leaves it', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await openMoreItem(page, 'Members');
    await getButton(page, /^Tom Keller/).click();
    await getButton(page, 'Hand over the farm').click();
    await answerDialog(page, 'Hand over the farm');
    await expect(getButton(page, /^Tom Keller/)).toContainText('Owner');

    await getButton(page, 'Leave farm').click();
    await answerDialog(page, 'Leave farm');

    await expect(getText(page, 'Welcome to Headland')).toBeVisible();
});

test("the farm's screens all open after a member has deleted their account", async ({ openPhone }) => {
    const { anna, tom } = await createDemoFarm();
    const [page, tomsPage] = await Promise.all([openPhone(anna), openPhone(tom)]);

    await openMoreItem(tomsPage, 'Delete account');
    await getButton(tomsPage, 'Delete my account').click();
    await answerDialog(tomsPage, 'Delete for good');
    await expect(getText(tomsPage, 'Your account was deleted')).toBeVisible();

    for (const tab of ['Chat', 'Tasks', 'Places', 'Map'] as const) {
        await openTab(page, tab);
        await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
        await expect(getText(page, 'Tom Keller')).toHaveCount(0);
    }
    for (const title of ['Members', 'Machines', 'Friends']) {
        await openMoreItem(page, title);
        await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
        await expect(getText(page, 'Tom Keller')).toHaveCount(0);
        await getButton(page, 'Back').click();
    }
    for (const [tab, rowName] of [
        ['Tasks', /former member/i],
        ['Chat', /^North Field/],
    ] as const) {
        await openTab(page, tab);
        await getButton(page, rowName).first().click();
        await expect(getButton(page, 'Back')).toBeVisible();
        await expect(getText(page, 'former member').first()).toBeVisible();
        await getButton(page, 'Back').click();
    }
    await openTab(page, 'Map');
    await getButton(page, 'Show tracks').click();
    await getButton(page, /^Combine former member/i)
        .first()
        .click();
    await expect(getButton(page, 'Close')).toBeVisible();
});
