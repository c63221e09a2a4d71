import { expect } from '@playwright/test';

import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';

import { createTeamWithTask, openAssignedTask } from '../support/assignedTask';
import { captureScreen } from '../support/captureScreen';
import { getButton, getText, test } from '../support/fixtures';
import { chooseDemoPhotos } from '../support/photos';

test('photo picker', async ({ openPhone }) => {
    const page = await openPhone((await createTeamWithTask()).tom, { device: { isCameraAllowed: false } });
    await openAssignedTask(page);
    await getButton(page, 'Add photo').click();
    await captureScreen(page, 'photo-origin');

    await getButton(page, 'Camera').click();
    await chooseDemoPhotos(page, 'oil-filter');
    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await captureScreen(page, 'photo-camera-denied');
});

test('photo viewer', async ({ openPhone }) => {
    const { anna, tom, taskId } = await createTeamWithTask();
    const owner = { ownerType: 'task', ownerId: taskId } as const;
    await uploadDemoPhoto(anna, 'oil-filter.jpg', owner);
    const slowPhoto = await uploadDemoPhoto(anna, 'barn.jpg', owner);
    const unreachablePhoto = await uploadDemoPhoto(anna, 'fuel.jpg', owner);
    const page = await openPhone(tom);
    await page.route(new RegExp(`/photos/${slowPhoto.id}.size=full`), () => {});
    await page.route(new RegExp(`/photos/${unreachablePhoto.id}`), (route) => route.abort());
    await openAssignedTask(page);
    await getButton(page, 'Open photo').last().scrollIntoViewIfNeeded();
    await captureScreen(page, 'photo-thumbnail-failed');

    await getButton(page, 'Open photo').first().click();
    await captureScreen(page, 'photo-viewer');

    await page.getByRole('img', { name: 'Full-size photo' }).dblclick();
    await captureScreen(page, 'photo-viewer-zoomed');

    await getButton(page, 'Next photo').click();
    await captureScreen(page, 'photo-viewer-loading');

    await getButton(page, 'Next photo').click();
    await expect(getText(page, 'Full photo not loaded')).toBeVisible();
    await captureScreen(page, 'photo-viewer-failed');
});
