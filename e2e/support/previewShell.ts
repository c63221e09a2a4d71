import { expect, type Page } from '@playwright/test';

/** Reloads a phone's page in a desktop window, and returns the frame of the app. */
export async function openPreviewShell(page: Page) {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Headland preview' })).toBeVisible();
    return page.frameLocator('iframe');
}
