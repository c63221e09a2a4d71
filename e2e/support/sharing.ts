import { expect, type Page } from '@playwright/test';

import type { LocationReading } from '@platform/location';

import { getButton } from './fixtures';

export function getSharingSwitch(page: Page) {
    return page.getByRole('switch', { name: 'Share my location' });
}

/** Turns sharing on from the map, on a phone that has not shared before. */
export async function enableSharing(page: Page) {
    await getSharingSwitch(page).click();
    await getButton(page, 'Continue').click();
    await expect(getSharingSwitch(page)).toBeChecked();
}

export async function playReadings(page: Page, readings: LocationReading[]) {
    await page.evaluate((batch) => window.headland.playReadings(batch), readings);
}
