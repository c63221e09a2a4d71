import type { Page } from '@playwright/test';

import { UNSENT_PLACEMARK } from '@test/support/unsentChange';

import { getButton, openTab, setDeviceState } from './fixtures';

export async function openMoreItem(page: Page, title: string) {
    await openTab(page, 'More');
    await getButton(page, new RegExp(`^${title}`)).click();
}

export async function answerDialog(page: Page, buttonLabel: string) {
    await page.getByRole('dialog').getByRole('button', { name: buttonLabel, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string) {
    await page.getByRole('textbox', { name: label }).fill(text);
}

/** Turns airplane mode on and puts one item in the outbox. */
export async function enqueueOfflineChange(page: Page) {
    await setDeviceState(page, { isAirplaneMode: true });
    await page.evaluate(
        (fields) => window.headland.services.placemarks.createPlacemark(crypto.randomUUID(), fields),
        UNSENT_PLACEMARK,
    );
}

/** Gives the page Chromium's virtual authenticator, which confirms every dialog. */
export async function addVirtualAuthenticator(page: Page, { isSynced }: { isSynced: boolean }) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
            defaultBackupEligibility: isSynced,
            defaultBackupState: isSynced,
        },
    });
}
