import { expect, type Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { DEMO_DRIVES } from '@dev/demo/demoDrive';
import { createTeam } from '@test/support/accounts';

import { captureScreen } from '../support/captureScreen';
import { driveRoute, pressStart, pressStop } from '../support/driving';
import { createDemoFarm, getButton, getText, setDeviceState, test } from '../support/fixtures';

const { tillage } = DEMO_DRIVES;
const ROUTE = Array.from({ length: tillage.stepCount }, (_, step) => tillage.getPosition(step));
const SESSIONS_URL = '**/farms/*/track-sessions?*';

async function pickDate(page: Page, daysAgo: number) {
    await page.getByRole('radiogroup', { name: 'Tracks to show' }).getByRole('radio').nth(1).click();
    await page.getByLabel('Date', { exact: true }).fill(format(subDays(new Date(), daysAgo), 'yyyy-MM-dd'));
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Done')).toBeHidden();
}

async function captureWithText(page: Page, text: string, name: string) {
    await expect(getText(page, text).first()).toBeVisible();
    await captureScreen(page, name);
}

test('tracks of today', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await getButton(page, 'Show tracks').click();
    await captureWithText(page, 'Tom is driving', 'tracks-today');

    await getButton(page, /^Combine Tom/).click();
    await captureWithText(page, 'End session', 'track-active');
    await getButton(page, 'Close').click();

    await getButton(page, /^Tractor 2 Jonas/).click();
    await captureWithText(page, 'Driver', 'track-ended');
    await getButton(page, 'Close').click();

    await getButton(page, /^Tractor 1 Maria/).click();
    await captureWithText(page, '– now', 'tracks-of-machine');
});

test('tracks of a date', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await getButton(page, 'Show tracks').click();
    await pickDate(page, 1);
    await captureWithText(page, 'tracks ·', 'tracks-yesterday');

    await pickDate(page, 5);
    await captureWithText(page, 'No tracks on this day', 'tracks-empty-date');

    await page.route(SESSIONS_URL, (route) => route.abort());
    await pickDate(page, 6);
    await captureWithText(page, 'Tracks could not be loaded', 'tracks-error');
});

test('tracks while loading', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna, {
        preparePage: (newPage) => newPage.route(SESSIONS_URL, () => {}),
    });
    await getButton(page, 'Show tracks').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'tracks-loading');
});

test('tracks of a new farm', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await getButton(page, 'Show tracks').click();
    await captureWithText(page, 'No tracks yet today', 'tracks-empty');

    await getButton(page, 'Start driving').click();
    await captureWithText(page, 'No machines yet', 'start-driving-empty');
});

test('driving', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna, { device: { position: ROUTE[0] } });
    await getButton(page, 'Start driving').click();
    await page.getByRole('radio', { name: 'Tractor 2' }).click();
    await captureScreen(page, 'start-driving');

    await getButton(page, 'Start').click();
    await getButton(page, 'Continue').click();
    await driveRoute(page, ROUTE, tillage.speedMps);
    await captureWithText(page, 'GPS good', 'driving');

    await getButton(page, 'Stop').click();
    await captureWithText(page, 'Stop driving?', 'driving-stop');

    await getButton(page, 'Stop and save').click();
    await captureWithText(page, 'Duration', 'driving-summary');
});

test('driving offline on a machine in use', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna, { device: { position: ROUTE[0] } });
    await page.evaluate(() => window.headland.services.sync.synchronizeState());
    await setDeviceState(page, { isAirplaneMode: true });
    await pressStart(page, 'Tractor 1');
    await driveRoute(page, ROUTE, tillage.speedMps);
    await captureWithText(page, 'Not confirmed', 'driving-offline');

    await setDeviceState(page, { isAirplaneMode: false });
    await captureWithText(page, 'Machine already in use', 'driving-conflict');

    await setDeviceState(page, { isAirplaneMode: true });
    await pressStop(page);
    await captureWithText(page, 'Pending', 'driving-summary-pending');
});

test('driving without background permission', async ({ openPhone }) => {
    const device = { isBackgroundLocationAllowed: false, accuracyM: 28 };
    const page = await openPhone((await createDemoFarm()).anna, { device });
    await pressStart(page, 'Grain trailer');
    await expect(getButton(page, 'Close')).toBeHidden();
    await captureWithText(page, 'The screen stays on', 'driving-foreground-only');
});
