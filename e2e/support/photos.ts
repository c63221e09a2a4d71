import type { Page } from '@playwright/test';

/** Picks demo photos, such as "gully", in the stand-in for the camera or gallery once the app has opened it. */
export async function chooseDemoPhotos(page: Page, ...names: string[]) {
    const dialog = page.getByRole('dialog', { name: /^(Camera|Gallery)$/ });
    for (const name of names) await dialog.getByRole('button', { name, exact: true }).click();
    await dialog.getByRole('button', { name: 'Add' }).click();
}
