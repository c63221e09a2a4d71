import { expect, type Page } from '@playwright/test';

import { fetchSignInMail } from '@dev/apiUser';
import { getServerUrl } from '@test/support/accounts';

import { getButton } from './fixtures';

export async function requestCode(page: Page, email: string) {
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await getButton(page, 'Send me a code').click();
}

/** Signs in through the screens, with the code that the server mailed. */
export async function signInWithCode(page: Page, email: string) {
    await requestCode(page, email);
    const codeInput = page.getByLabel('6-digit code');
    await expect(codeInput).toBeVisible();
    await codeInput.fill((await fetchSignInMail(getServerUrl(), email)).code);
}
