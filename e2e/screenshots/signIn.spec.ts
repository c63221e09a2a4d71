import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getText, test } from '../support/fixtures';
import { requestCode } from '../support/signIn';

test('sign-in', async ({ openPhone }) => {
    const page = await openPhone(undefined, { device: { isAirplaneMode: true } });
    await expect(getText(page, 'Fewer phone calls')).toBeVisible();
    await captureScreen(page, 'sign-in');

    await requestCode(page, 'anna@northfield.example');
    await expect(getText(page, 'No connection, try again')).toBeVisible();
    await captureScreen(page, 'sign-in-offline');
});

test('sign-in code', async ({ openPhone }) => {
    const page = await openPhone();
    await requestCode(page, 'anna@northfield.example');
    await page.getByLabel('6-digit code').fill('482');
    await captureScreen(page, 'sign-in-code');

    await page.getByLabel('6-digit code').fill('482917');
    await expect(getText(page, 'wrong code')).toBeVisible();
    await captureScreen(page, 'sign-in-code-wrong');
});
