import path from 'node:path';

import { expect } from '@playwright/test';

import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';

import { createTeamWithTask, openAssignedTask, openPhotoPicker } from './support/assignedTask';
import { getButton, getText, setDeviceState, test } from './support/fixtures';

test('a large rotated picture that is picked offline survives a restart and is uploaded scaled', async ({
    openPhone,
}) => {
    const page = await openPhone((await createTeamWithTask()).tom);
    await openAssignedTask(page);
    await setDeviceState(page, { isAirplaneMode: true });
    await openPhotoPicker(page, 'Gallery');
    await page.getByLabel('Choose a file').setInputFiles(path.join(__dirname, 'assets/large-orientation-6.jpg'));
    await expect(getButton(page, 'Open photo')).toBeVisible();

    await page.reload();
    const upload = page.waitForResponse('**/photos');
    await setDeviceState(page, { isAirplaneMode: false });

    expect(await (await upload).json()).toMatchObject({ width: 2048, height: 1536 });
});

test('the viewer swipes to the next photo and zooms on a double tap', async ({ openPhone }) => {
    const { anna, tom, taskId } = await createTeamWithTask();
    for (const fileName of ['oil-filter.jpg', 'barn.jpg']) {
        await uploadDemoPhoto(anna, fileName, { ownerType: 'task', ownerId: taskId });
    }
    const page = await openPhone(tom);
    await openAssignedTask(page);
    await getButton(page, 'Open photo').first().click();
    const photo = page.getByRole('img', { name: 'Full-size photo' });

    await photo.hover();
    await page.mouse.down();
    await page.mouse.move(10, 420, { steps: 8 });
    await page.mouse.up();
    await expect(getText(page, '2 of 2')).toBeVisible();
    await photo.dblclick();

    const getPhotoWidth = async () => (await photo.locator('img').last().boundingBox())?.width;
    await expect.poll(getPhotoWidth).toBe(page.viewportSize()!.width * 2.5);
});
