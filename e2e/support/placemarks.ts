import type { Page } from '@playwright/test';

import { getButton, openTab } from './fixtures';

export function getPlacemarkRow(page: Page, name: string) {
    return getButton(page, new RegExp(`^${name} `));
}

export async function openPlacemark(page: Page, name: string) {
    await openTab(page, 'Places');
    await getPlacemarkRow(page, name).click();
}

export async function openNewPlacemark(page: Page, typeLabel: string) {
    await openTab(page, 'Places');
    await getButton(page, 'New placemark').click();
    await page.getByRole('radiogroup', { name: 'Type' }).getByRole('radio', { name: typeLabel }).click();
}
