import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getText, test } from '../support/fixtures';

function breakStorage() {
    IDBDatabase.prototype.transaction = () => {
        throw new Error('storage is unreadable');
    };
}

test('error boundary', async ({ openPhone }) => {
    const page = await openPhone(undefined, { preparePage: (newPage) => newPage.addInitScript(breakStorage) });
    await expect(getText(page, 'Something went wrong')).toBeVisible();
    await captureScreen(page, 'failure');
});
