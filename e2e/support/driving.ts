import { expect, type Page } from '@playwright/test';

import { createRouteReadings } from '@dev/simulatedRoute';
import type { Coordinates } from '@util/geo';

import { getButton } from './fixtures';
import { playReadings } from './sharing';

/** Presses Start for a machine, on a phone that has not shared its location before. */
export async function pressStart(page: Page, machineName: string) {
    await getButton(page, 'Start driving').click();
    await page.getByRole('radio', { name: machineName }).click();
    await getButton(page, 'Start').click();
    await getButton(page, 'Continue').click();
}

export async function driveRoute(page: Page, route: Coordinates[], speedMps: number) {
    await expect(getButton(page, 'Stop')).toBeVisible();
    const startMs = await page.evaluate(() => Date.now());
    await playReadings(page, createRouteReadings(route, { speedMps, startMs }));
}

export async function pressStop(page: Page) {
    await getButton(page, 'Stop').click();
    await getButton(page, 'Stop and save').click();
}
