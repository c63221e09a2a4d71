import { randomUUID } from 'node:crypto';

import { test as baseTest, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import type { ApiUser } from '@dev/apiUser';
import { openDemoFarm } from '@dev/demo/demoFarm';
import { startTeamSimulation } from '@dev/demo/teamSimulation';
import type { DeviceState } from '@dev/preview/deviceStore';
import { getServerUrl } from '@test/support/accounts';

interface PhoneOptions extends BrowserContextOptions {
    device?: Partial<DeviceState>;
    /** Runs before the app loads, for example to intercept requests. */
    preparePage?(page: Page): Promise<unknown>;
}

interface Fixtures {
    /** Opens the app in a browser context of its own: signed in with the token of apiUser, or as a fresh install. */
    openPhone(apiUser?: ApiUser, options?: PhoneOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
    async openPhone({ browser }, provideFixture) {
        const contexts: BrowserContext[] = [];
        const pageErrors: Error[] = [];
        await provideFixture(async (apiUser, { device, preparePage, ...contextOptions } = {}) => {
            const deviceEntry = {
                name: 'preview/device',
                value: JSON.stringify({ showsDemoSignIn: false, ...device }),
            };
            const context = await browser.newContext({
                viewport: { width: 390, height: 844 },
                permissions: ['clipboard-read', 'clipboard-write'],
                storageState: { cookies: [], origins: [{ origin: getServerUrl(), localStorage: [deviceEntry] }] },
                ...contextOptions,
            });
            contexts.push(context);
            const page = await context.newPage();
            page.on('pageerror', (error) => pageErrors.push(error));
            await preparePage?.(page);
            await page.goto(getServerUrl());
            if (apiUser) await startSession(page, apiUser);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(pageErrors).toEqual([]);
    },
});

async function startSession(page: Page, { token, user }: ApiUser) {
    await page.evaluate(
        async (session) => {
            await window.headland.services.runtime.restoreState();
            await window.headland.services.session.startSession(session);
        },
        { token, user },
    );
}

export async function setDeviceState(page: Page, changes: Partial<DeviceState>) {
    await page.evaluate((state) => window.headland.deviceStore.setState(state), changes);
}

export async function openTab(page: Page, label: 'Map' | 'Chat' | 'Tasks' | 'Places' | 'More') {
    await page.getByRole('tab', { name: label }).click();
}

/** A string must equal the button's whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

/** Finds text on the current screen. Screens behind it stay in the DOM, hidden from assistive technology. */
export function getText(page: Page, text: string | RegExp) {
    return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

/** Creates a copy of the demo farm with its teammates on the map, standing still. */
export async function createDemoFarm() {
    const demoFarm = await openDemoFarm(getServerUrl(), `${randomUUID().slice(0, 6)}.example`);
    await startTeamSimulation(demoFarm);
    return demoFarm;
}
