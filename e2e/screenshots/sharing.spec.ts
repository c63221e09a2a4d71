import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { readResponse } from '@api/httpClient';
import { DEFAULT_LOCATION_SYSTEM_STATE } from '@dev/simulatedLocation';

import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, openTab, setDeviceState, test } from '../support/fixtures';
import { openPreviewShell } from '../support/previewShell';
import { enableSharing, getSharingSwitch } from '../support/sharing';

const PROBLEMS = [
    { name: 'foreground-only', title: 'Keep the app open', device: { isBackgroundLocationAllowed: false } },
    { name: 'approximate', title: 'Precise location is off', device: { isPreciseLocationAllowed: false } },
    { name: 'services-off', title: 'Phone location is off', device: { areLocationServicesEnabled: false } },
    { name: 'expired', title: 'Location access ended', device: { locationPermission: 'undetermined' } },
    { name: 'denied', title: 'Location access is off', device: { locationPermission: 'denied' } },
    { name: 'weak-signal', title: 'Weak GPS signal', device: { accuracyM: 120 } },
    { name: 'offline', title: 'No connection', device: { isAirplaneMode: true } },
] as const;

test('turning sharing on', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna, { device: { locationPermission: 'denied' } });
    await getSharingSwitch(page).click();
    await captureScreen(page, 'sharing-explanation');

    await getButton(page, 'Continue').click();
    await captureScreen(page, 'sharing-denied-dialog');

    await getButton(page, 'Not now').click();
    await setDeviceState(page, { locationPermission: 'granted', areNotificationsAllowed: false });
    await captureScreen(page, 'sharing-off');

    await enableSharing(page);
    await captureScreen(page, 'sharing-notifications-off');
});

test('sharing problems', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await enableSharing(page);
    for (const { name, title, device } of PROBLEMS) {
        await setDeviceState(page, { ...DEFAULT_LOCATION_SYSTEM_STATE, ...device });
        await expect(getText(page, title)).toBeVisible();
        await captureScreen(page, `sharing-${name}`);
    }
});

test('sharing notice', async ({ openPhone }) => {
    const { anna, farm } = await createDemoFarm();
    const body = {
        id: randomUUID(),
        name: 'John Deere 6R 250 with loader',
        kind: 'tractor',
        colour: '#62CF8F',
    } as const;
    await readResponse(anna.api.POST('/farms/{farmId}/machines', { params: { path: { farmId: farm.id } }, body }));
    const page = await openPhone(anna);
    await enableSharing(page);
    await openTab(page, 'Tasks');
    await captureScreen(page, 'sharing-notice');

    await page.evaluate((machineId) => window.headland.services.recording.startRecording(machineId), body.id);
    await captureScreen(page, 'sharing-notice-driving');

    await setDeviceState(page, { areLocationServicesEnabled: false });
    await captureScreen(page, 'sharing-notice-interrupted');

    await openTab(page, 'Map');
    await getSharingSwitch(page).click();
    await captureScreen(page, 'sharing-end-session');
});

test('preview shell', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    const app = await openPreviewShell(page);
    await expect(app.getByRole('button', { name: 'Tom Keller on the map' })).toBeVisible();
    await page.evaluate(() => window.headland.services.location.enableSharing());
    await expect(page.getByRole('status', { name: 'Last sign-in code' })).toHaveText(/\d{6}/);
    await page.screenshot({ path: 'screenshots/preview.light.png' });

    await page.setViewportSize({ width: 1280, height: 680 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.getByRole('switch', { name: 'App in foreground' }).click();
    await page.screenshot({ path: 'screenshots/preview-locked.dark.png', animations: 'disabled' });
});
