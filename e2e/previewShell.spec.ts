import { expect } from '@playwright/test';

import { createTeam } from '@test/support/accounts';

import { getButton, test } from './support/fixtures';
import { openPreviewShell } from './support/previewShell';

test("the preview's panel controls the framed app, also after a restart", async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    const app = await openPreviewShell(page);
    await Promise.all([page.waitForEvent('framenavigated'), getButton(page, 'Restart app').click()]);
    await expect(app.getByRole('tab', { name: 'Map' })).toBeVisible();

    await getButton(page, 'Denied').click();

    await expect(app.getByText('Location access is off')).toBeVisible();
});

test("the preview's panel moves the phone along a demo route", async ({ openPhone }) => {
    const page = await openPhone();
    await openPreviewShell(page);
    const latitudes = new Set();
    const getLatitude = () => page.evaluate(() => window.headland.deviceStore.getState().position?.lat);

    await getButton(page, 'Haul').click();

    await expect.poll(async () => latitudes.add(await getLatitude()).size).toBeGreaterThan(2);
});
