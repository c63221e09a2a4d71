import { expect, type Page } from '@playwright/test';

import { createTeam } from '@test/support/accounts';

import { addVirtualAuthenticator, answerDialog, openMoreItem } from './support/account';
import { getButton, getText, openTab, test } from './support/fixtures';

async function addPasskey(page: Page, options: { isSynced: boolean }) {
    await addVirtualAuthenticator(page, options);
    await openMoreItem(page, 'Passkeys');
    await getButton(page, 'Add a passkey').click();
    await getButton(page, 'Dismiss notice').click();
}

async function signInAgainWithPasskey(page: Page) {
    await getButton(page, 'Back').click();
    await getButton(page, 'Sign out').click();
    await answerDialog(page, 'Sign out');
    await getButton(page, 'Sign in with a passkey').click();
}

for (const { kind, isSynced, description } of [
    { kind: 'device-bound', isSynced: false, description: 'Only on that device' },
    { kind: 'synced', isSynced: true, description: 'Synced to your other devices' },
]) {
    test(`a ${kind} passkey signs its owner in without an e-mail address`, async ({ openPhone }) => {
        const page = await openPhone((await createTeam()).tom);
        await addPasskey(page, { isSynced });
        await expect(getText(page, description)).toBeVisible();

        await signInAgainWithPasskey(page);

        await openTab(page, 'More');
        await expect(getButton(page, 'Profile of Tom Keller')).toBeVisible();
    });
}

test('a removed passkey is refused with an explanation', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).tom);
    await addPasskey(page, { isSynced: true });
    await getButton(page, /^Remove passkey/).click();
    await answerDialog(page, 'Remove passkey');
    await expect(getText(page, 'Sign in with one tap')).toBeVisible();

    await signInAgainWithPasskey(page);

    await expect(getText(page, 'That passkey was not accepted')).toBeVisible();
});
