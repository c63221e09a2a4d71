import { expect, type Page } from '@playwright/test';

import { findAxeViolations, findSmallTargets } from './accessibility';

const LARGE_PHONE = { width: 430, height: 932, topInset: 54, bottomInset: 34, fontScale: 1 };
const SMALL_PHONE = { width: 360, height: 640, topInset: 24, bottomInset: 0, fontScale: 1 };

const VARIANTS = [
    { name: 'large-light', colorScheme: 'light', ...LARGE_PHONE },
    { name: 'large-dark', colorScheme: 'dark', ...LARGE_PHONE },
    { name: 'small-dark', colorScheme: 'dark', ...SMALL_PHONE },
    { name: 'small-light', colorScheme: 'light', ...SMALL_PHONE },
    { name: 'small-large-text', colorScheme: 'light', ...SMALL_PHONE, fontScale: 1.35 },
] as const;

const LAYOUT_ANIMATION_MS = 450;

/** Imitates the system's text size, which a browser does not apply. Icons and avatars keep their size, as on a phone. */
function scaleFonts(fontScale: number) {
    document.getElementById('font-scale')?.remove();
    const style = Object.assign(document.createElement('style'), { id: 'font-scale' });
    style.textContent = `
        [dir="auto"]:not(input, textarea, [aria-hidden="true"], [aria-hidden="true"] *, .leaflet-container *) { zoom: ${fontScale}; }
        input, textarea { font-size: ${16 * fontScale}px !important; }`;
    if (fontScale !== 1) document.head.append(style);
}

/** Saves the current state in each variant as screenshots/<name>.<variant>.png, and checks its accessibility. */
export async function captureScreen(page: Page, name: string) {
    const originalViewport = page.viewportSize()!;
    const devTools = await page.context().newCDPSession(page);
    for (const variant of VARIANTS) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', {
            insets: { top: variant.topInset, bottom: variant.bottomInset },
        });
        await page.setViewportSize({ width: variant.width, height: variant.height });
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await page.evaluate(scaleFonts, variant.fontScale);
        await page.waitForTimeout(LAYOUT_ANIMATION_MS);
        await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
        expect.soft(await findSmallTargets(page), `touch targets of ${name}.${variant.name}`).toEqual([]);
        // The large phone shows the most content, in both color schemes.
        if (variant.width === LARGE_PHONE.width) {
            expect.soft(await findAxeViolations(page), `axe on ${name}.${variant.name}`).toEqual([]);
        }
    }
    await page.evaluate(scaleFonts, 1);
    await page.setViewportSize(originalViewport);
}
