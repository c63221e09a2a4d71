import { expect } from '@playwright/test';

import { readResponse } from '@api/httpClient';
import { uploadDemoPhoto } from '@dev/demo/uploadDemoPhoto';
import { createPlacemark } from '@dev/placemarks';
import { createTeam } from '@test/support/accounts';

import { openMoreItem } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, openTab, setDeviceState, test } from '../support/fixtures';
import { chooseDemoPhotos } from '../support/photos';
import { getPlacemarkRow, openNewPlacemark, openPlacemark } from '../support/placemarks';

test('list, detail and preview card', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openTab(page, 'Places');
    await expect(getText(page, 'Shared with Rob')).toBeVisible();
    await captureScreen(page, 'places');

    await getPlacemarkRow(page, 'Workshop').click();
    await captureScreen(page, 'placemark-detail');

    await getButton(page, 'Delete placemark').click();
    await captureScreen(page, 'placemark-delete');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Show on map').click();
    await captureScreen(page, 'placemark-preview');
});

test('editor while offline', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openNewPlacemark(page, 'Gully cover');
    await captureScreen(page, 'placemark-editor-new');

    await page.getByRole('textbox', { name: 'Name' }).fill('Ditch outfall');
    await page.getByRole('textbox', { name: 'Note' }).fill('Hidden in long grass. Don’t drive over.');
    await getButton(page, 'Gallery').click();
    await chooseDemoPhotos(page, 'gully', 'pond');
    await page.getByRole('radio', { name: 'Farm and friends' }).click();
    await page.getByRole('checkbox', { name: 'Dana Cole' }).click();
    await captureScreen(page, 'placemark-editor');

    await setDeviceState(page, { isAirplaneMode: true });
    await getButton(page, 'Save placemark').click();
    await captureScreen(page, 'places-pending');

    await getPlacemarkRow(page, 'Ditch outfall').click();
    await captureScreen(page, 'placemark-detail-pending');
});

test('location denied', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).paul, { device: { locationPermission: 'denied' } });
    await openTab(page, 'Places');
    await expect(getText(page, 'Sorted by name')).toBeVisible();
    await captureScreen(page, 'places-denied');

    await getButton(page, 'New placemark').click();
    await getButton(page, 'Save placemark').click();
    await captureScreen(page, 'placemark-editor-denied');

    await getButton(page, /Choose on the map$/).click();
    await expect(getText(page, 'Not saved yet')).toBeHidden();
    await captureScreen(page, 'position-picker');

    await page.getByRole('textbox', { name: 'Coordinates' }).fill('152.4, 0.26');
    await getButton(page, 'Use this position').click();
    await captureScreen(page, 'position-picker-error');
});

test('loading, error and empty', async ({ openPhone }) => {
    const { tom, farm } = await createTeam();
    const page = await openPhone(tom, { preparePage: (newPage) => newPage.route('**/placemarks', () => {}) });
    await openTab(page, 'Places');
    await captureScreen(page, 'places-loading');

    await setDeviceState(page, { isAirplaneMode: true });
    await page.unrouteAll();
    await expect(getText(page, 'Places could not be loaded')).toBeVisible();
    await captureScreen(page, 'places-error');

    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getText(page, 'No placemarks – long-press the map to add one')).toBeVisible();
    await captureScreen(page, 'places-empty');

    await createPlacemark(tom, farm.id);
    await page.getByRole('radio', { name: 'Entrance' }).click();
    await captureScreen(page, 'places-empty-category');
});

test('a long list, a refused photo and a deletion', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    const name = 'Soft ground behind the old sugar beet clamp on the Ely road, next to the second pylon';
    const { id } = await createPlacemark(anna, farm.id, { name, type: 'hazard', lat: 52.419 });
    for (let number = 1; number <= 30; number += 1) {
        await createPlacemark(anna, farm.id, { name: `Drain ${number}`, lat: 52.419 + number / 1000 });
    }
    const owner = { ownerType: 'placemark', ownerId: id } as const;
    for (const photoName of ['power-line', 'pond', 'wheat', 'gate', 'gully']) {
        await uploadDemoPhoto(anna, `${photoName}.jpg`, owner);
    }
    const page = await openPhone(tom);
    await openTab(page, 'Places');
    await captureScreen(page, 'places-long');

    await openPlacemark(page, name);
    await getButton(page, 'Edit placemark').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Keep to the hedge');
    await getButton(page, 'Gallery').click();
    await chooseDemoPhotos(page, 'barn');
    await getButton(page, 'Remove photo 6').scrollIntoViewIfNeeded();
    await captureScreen(page, 'placemark-editor-full');

    await setDeviceState(page, { isAirplaneMode: true });
    await getButton(page, 'Save placemark').click();
    await expect(getText(page, 'Pending')).toBeVisible();
    await uploadDemoPhoto(anna, 'fuel.jpg', owner);
    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getText(page, 'A change was not sent')).toBeVisible();
    await captureScreen(page, 'placemark-detail-failed');

    await readResponse(anna.api.DELETE('/placemarks/{id}', { params: { path: { id } } }));
    await expect(getText(page, 'Placemark not available')).toBeVisible();
    await captureScreen(page, 'placemark-unavailable');
});

test('edit conflict', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    const { id } = await createPlacemark(anna, farm.id);
    const page = await openPhone(tom);
    await openPlacemark(page, 'Pond drain');
    await setDeviceState(page, { isAirplaneMode: true });
    await getButton(page, 'Edit placemark').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('The lid is loose');
    await getButton(page, 'Save placemark').click();
    await expect(getText(page, 'Pending')).toBeVisible();

    const body = { note: 'New lid fitted today', updatedAt: new Date().toISOString() };
    await readResponse(anna.api.PATCH('/placemarks/{id}', { params: { path: { id } }, body }));
    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getText(page, 'was not saved')).toBeVisible();
    await captureScreen(page, 'placemark-conflict');
});

test('as a provider', async ({ openPhone }) => {
    const { rob, dana } = await createDemoFarm();
    const page = await openPhone(rob);
    await openTab(page, 'Places');
    await captureScreen(page, 'places-provider');
    await getPlacemarkRow(page, 'Workshop').click();
    await captureScreen(page, 'placemark-detail-provider');

    const emptyPage = await openPhone(dana);
    await openTab(emptyPage, 'Places');
    await captureScreen(emptyPage, 'places-provider-empty');
});

test('choosing a placemark for a friend', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openMoreItem(page, 'Friends');
    await getButton(page, 'Chat with Dana Cole').click();
    await getButton(page, 'Send a placemark').click();
    await captureScreen(page, 'placemark-picker');

    await page.getByRole('radio', { name: 'Long Acre gate' }).click();
    await expect(getText(page, 'Share with Dana?')).toBeVisible();
    await captureScreen(page, 'placemark-share');
});
