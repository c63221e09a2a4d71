import { expect } from '@playwright/test';

import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { createPlacemark } from '@dev/placemarks';
import { createTeam } from '@test/support/accounts';

import { getButton, getText, openTab, setDeviceState, test } from './support/fixtures';
import { getMemberMarker } from './support/map';
import { chooseDemoPhotos } from './support/photos';
import { getPlacemarkRow, openNewPlacemark, openPlacemark } from './support/placemarks';

async function fetchPlacemarks({ api }: ApiUser) {
    return (await readResponse(api.GET('/placemarks'))).items;
}

test('acceptance check 7: a placemark added in airplane mode is pending across a restart and syncs with both photos', async ({
    openPhone,
}) => {
    const { anna, tom } = await createTeam();
    const page = await openPhone(tom);
    await setDeviceState(page, { isAirplaneMode: true });

    await openNewPlacemark(page, 'Gully cover');
    await page.getByRole('textbox', { name: 'Name' }).fill('Pond drain');
    await getButton(page, 'Gallery').click();
    await chooseDemoPhotos(page, 'gully', 'pond');
    await expect(getText(page, '2 / 6')).toBeVisible();
    await getButton(page, 'Save placemark').click();
    await expect(getPlacemarkRow(page, 'Pond drain')).toContainText('Pending');

    await page.reload();
    await openTab(page, 'Places');
    await expect(getPlacemarkRow(page, 'Pond drain')).toContainText('Pending');
    expect(await fetchPlacemarks(anna)).toEqual([]);

    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getPlacemarkRow(page, 'Pond drain')).not.toContainText('Pending');

    const adminPage = await openPhone(anna);
    await openPlacemark(adminPage, 'Pond drain');
    await expect(getText(adminPage, 'Gully cover')).toBeVisible();
    for (const photoName of ['Open photo 1 of 2', 'Open photo 2 of 2']) {
        const image = getButton(adminPage, photoName).locator('img').last();
        await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
    }
});

test('a hazard takes three taps and gets the name of its type and the position of the phone', async ({ openPhone }) => {
    const { tom } = await createTeam();
    const position = { lat: 52.42, lng: 0.263 };
    const page = await openPhone(tom, { device: { position } });

    await openNewPlacemark(page, 'Hazard');
    await expect(getText(page, 'My position')).toBeVisible();
    await getButton(page, 'Save placemark').click();

    await expect.poll(() => fetchPlacemarks(tom)).toMatchObject([{ type: 'hazard', name: 'Hazard', ...position }]);
});

test('the editor returns with its draft when the app is destroyed while the picker is open', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).tom);
    await openNewPlacemark(page, 'Fuel');
    await page.getByRole('textbox', { name: 'Note' }).fill('Key is in the office');
    await getButton(page, 'Camera').click();
    await expect(page.getByRole('dialog', { name: 'Camera' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Key is in the office');
    await expect(page.getByRole('radio', { name: 'Fuel' })).toBeChecked();
});

test('dragging the map moves a placemark', async ({ openPhone }) => {
    const { tom, farm } = await createTeam();
    const { lat } = await createPlacemark(tom, farm.id);
    const page = await openPhone(tom);
    await openPlacemark(page, 'Pond drain');
    await getButton(page, 'Edit placemark').click();
    await getButton(page, /Choose on the map$/).click();
    const coordinatesInput = page.getByRole('textbox', { name: 'Coordinates' });
    const initialText = await coordinatesInput.inputValue();

    const map = page.getByRole('region', { name: /^Map, / });
    await map.dragTo(map, { sourcePosition: { x: 100, y: 100 }, targetPosition: { x: 100, y: 200 } });
    await expect(coordinatesInput).not.toHaveValue(initialText);
    await getButton(page, 'Use this position').click();
    await getButton(page, 'Save placemark').click();

    await expect.poll(async () => (await fetchPlacemarks(tom))[0]?.lat).toBeGreaterThan(lat + 0.0001);
});

test("a placemark added from the user's own marker is confirmed on the map", async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).tom);
    await getMemberMarker(page, 'You').click();
    await getButton(page, 'Add a placemark here').click();
    await expect(getText(page, 'My position')).toBeVisible();

    await getButton(page, 'Save placemark').click();

    await expect(getText(page, 'Placemark saved')).toBeVisible();
    await expect(getButton(page, 'Start driving')).toBeVisible();
});
