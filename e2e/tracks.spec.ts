import { expect } from '@playwright/test';

import { moveNorth } from '@dev/simulatedRoute';
import { createTeam } from '@test/support/accounts';
import { createTeamWithTractor } from '@test/support/machines';

import { openMoreItem } from './support/account';
import { driveRoute, pressStart, pressStop } from './support/driving';
import { getButton, getText, test } from './support/fixtures';

const ORIGIN = { lat: 52.414, lng: 0.266 };

test('acceptance check 5: a drive of 1 km is shown as a track of 0.95 to 1.05 km', async ({ openPhone }) => {
    const { anna, tom } = await createTeamWithTractor();
    const [driverPage, adminPage] = await Promise.all([
        openPhone(tom, { device: { position: ORIGIN } }),
        openPhone(anna),
    ]);
    await getButton(adminPage, 'Show tracks').click();

    await pressStart(driverPage, 'Tractor 1');
    await driveRoute(driverPage, [ORIGIN, moveNorth(ORIGIN, 1000)], 4);
    await pressStop(driverPage);

    await getButton(adminPage, /^Tractor 1 Tom Keller/).click();
    for (const page of [driverPage, adminPage]) {
        await expect(page.getByRole('heading', { name: /^(0\.9[5-9]|1\.0[0-5]) km$/ })).toBeVisible();
        await expect(page.getByLabel('Track of Tractor 1')).toBeAttached();
    }
});

test('acceptance check 6: a second driver sees "Machine already in use"', async ({ openPhone }) => {
    const { tom, maria } = await createTeamWithTractor();
    const [firstPage, secondPage] = await Promise.all([openPhone(tom), openPhone(maria)]);
    await pressStart(firstPage, 'Tractor 1');
    await expect(getButton(firstPage, 'Stop')).toBeVisible();

    await pressStart(secondPage, 'Tractor 1');

    await expect(getText(secondPage, 'Machine already in use')).toBeVisible();
    await expect(getText(secondPage, 'In use by Tom')).toBeVisible();
    await expect(getButton(secondPage, 'Stop')).toBeHidden();
});

test('an admin adds, archives and restores a machine', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    const archivedHeading = page.getByRole('heading', { name: 'Archived' });
    await openMoreItem(page, 'Machines');

    await getButton(page, 'Add machine').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Big Blue');
    await page.getByRole('radio', { name: 'Sprayer' }).click();
    await getButton(page, 'Save machine').click();

    await getButton(page, /^Big Blue Sprayer/).click();
    await getButton(page, 'Archive machine').click();
    await getButton(page, 'Archive').click();
    await expect(archivedHeading).toBeVisible();

    await getButton(page, /^Big Blue/).click();
    await getButton(page, 'Restore machine').click();
    await expect(getButton(page, 'Big Blue Sprayer · Free')).toBeVisible();
    await expect(archivedHeading).toBeHidden();
});
