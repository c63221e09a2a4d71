import { expect } from '@playwright/test';

import { createTeam } from '@test/support/accounts';

import { openMoreItem } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, setDeviceState, test } from '../support/fixtures';

const MACHINES_URL = '**/farms/*/machines';

test('machines', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openMoreItem(page, 'Machines');
    await expect(getText(page, 'In use by Tom')).toBeVisible();
    await captureScreen(page, 'machines');

    await getButton(page, /^Combine/).click();
    await captureScreen(page, 'machine-editor-in-use');
    await getButton(page, 'Back').click();

    await getButton(page, 'Add machine').click();
    await getButton(page, 'Save machine').click();
    await expect(getText(page, 'Give the machine a name')).toBeVisible();
    await captureScreen(page, 'machine-editor-invalid');

    await setDeviceState(page, { isAirplaneMode: true });
    await page
        .getByRole('textbox', { name: 'Name' })
        .fill('The big green tractor with the front loader and twin wheels');
    await getButton(page, 'Save machine').click();
    await expect(getText(page, 'Pending')).toBeVisible();
    await captureScreen(page, 'machines-pending');
});

test('no machines', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).tom);
    await openMoreItem(page, 'Machines');
    await expect(getText(page, 'Ask an admin')).toBeVisible();
    await captureScreen(page, 'machines-empty');
});

test('machines while loading and after a failure', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna, {
        preparePage: (newPage) => newPage.route(MACHINES_URL, () => {}),
    });
    await openMoreItem(page, 'Machines');
    await captureScreen(page, 'machines-loading');

    await setDeviceState(page, { isAirplaneMode: true });
    await page.reload();
    await openMoreItem(page, 'Machines');
    await expect(getText(page, 'Machines could not be loaded')).toBeVisible();
    await captureScreen(page, 'machines-error');
});
