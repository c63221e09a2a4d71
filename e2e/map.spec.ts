import { expect } from '@playwright/test';

import { createPlacemark } from '@dev/placemarks';
import { createTeam } from '@test/support/accounts';
import { shareFix } from '@test/support/fixes';

import { createDemoFarm, getButton, getText, test } from './support/fixtures';
import { getMap, getMarkerPosition, getMemberMarker, getTeamCardMember, longPressMap } from './support/map';
import { getSharingSwitch } from './support/sharing';

const FIELD = { lat: 52.4224, lng: 0.2661 };
const DISTANT_FIELD = { lat: 52.4284, lng: 0.2741 };

async function createTeamWithTomInField() {
    const team = await createTeam();
    await shareFix(team.tom, { ...FIELD, speedMps: 1.7, accuracyM: 4 });
    return team;
}

test("a tap on a marker shows the member's distance, speed and accuracy", async ({ openPhone }) => {
    const page = await openPhone((await createTeamWithTomInField()).anna);

    await getMemberMarker(page, 'Tom Keller').click();

    for (const text of [/^Updated /, 'North-east of you', '530 m', '6 km/h', '±4 m']) {
        await expect(getText(page, text)).toBeVisible();
    }
});

test("a driver's marker names the machine", async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);

    await expect(getMemberMarker(page, 'Tom Keller')).toHaveAccessibleName(/driving Combine/);
});

test('Chat on the member sheet opens the conversation with that member', async ({ openPhone }) => {
    const page = await openPhone((await createTeamWithTomInField()).anna);
    await getTeamCardMember(page, 'Tom Keller').click();

    await getButton(page, 'Chat').click();

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await expect(getButton(page, 'Assign task')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Tom Keller', exact: true })).toBeVisible();
});

test('Assign task on the member sheet opens the editor with that assignee', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await getTeamCardMember(page, 'Tom Keller').click();

    await getButton(page, 'Assign task').click();

    await expect(page.getByRole('heading', { name: 'New task' })).toBeVisible();
    await expect(getButton(page, /Tom Keller/)).toBeVisible();
});

test('a tap on a cluster separates its placemarks', async ({ openPhone }) => {
    const { anna, farm } = await createTeam();
    await createPlacemark(anna, farm.id, { name: 'Gate', ...FIELD });
    await createPlacemark(anna, farm.id, { name: 'Drain', ...FIELD, lat: FIELD.lat + 0.0001 });
    const page = await openPhone(anna);

    await getButton(page, '2 placemarks, zoom in').click();

    await expect(getButton(page, /^Gate/)).toBeInViewport();
    await expect(getButton(page, /^Drain/)).toBeInViewport();
});

test('Follow keeps a member in view and draws the trail until it is stopped', async ({ openPhone }) => {
    const { anna, tom } = await createTeamWithTomInField();
    const page = await openPhone(anna);
    const marker = getMemberMarker(page, 'Tom Keller');
    const trail = page.getByRole('img', { name: 'Trail of Tom Keller' });
    await getTeamCardMember(page, 'Tom Keller').click();
    await getButton(page, 'Follow').click();

    await shareFix(tom, DISTANT_FIELD);

    await expect.poll(() => getMarkerPosition(marker)).toEqual(DISTANT_FIELD);
    await expect(marker).toBeInViewport();
    await expect(trail).toBeVisible();

    await getButton(page, 'Unfollow Tom').click();

    await expect(trail).toBeHidden();
});

test('the map starts on satellite and remembers another layer after a restart', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna);
    await expect(getMap(page)).toHaveAccessibleName('Map, satellite layer');

    await getButton(page, 'Switch to standard map').click();
    await page.evaluate(() => window.headland.services.cache.flushChanges());
    await page.reload();

    await expect(getMap(page)).toHaveAccessibleName('Map, standard layer');
});

test('on a short screen the team card starts collapsed and expands on a tap', async ({ openPhone }) => {
    const page = await openPhone((await createTeamWithTomInField()).anna, { viewport: { width: 360, height: 640 } });
    const header = getButton(page, /1 of 3 sharing/);
    await expect(header).toHaveAttribute('aria-expanded', 'false');

    await header.click();

    await expect(getTeamCardMember(page, 'Tom Keller')).toBeVisible();
});

test('acceptance check 11: with location denied, the Map opens with a banner and usable placemarks', async ({
    openPhone,
}) => {
    const { anna, farm } = await createTeam();
    await createPlacemark(anna, farm.id, { name: 'Low power line', ...FIELD });
    const page = await openPhone(anna, { device: { locationPermission: 'denied' } });

    await test.step('the map opens with the banner and the switch', async () => {
        await expect(getText(page, 'Location access is off')).toBeVisible();
        await expect(getSharingSwitch(page)).toBeVisible();
    });

    await test.step('a pin opens its preview', async () => {
        await getButton(page, /Low power line/).click();
        await expect(getText(page, 'Low power line')).toBeVisible();
    });

    await test.step('a long press adds a placemark', async () => {
        await longPressMap(page);
        await page.getByRole('textbox', { name: 'Name' }).fill('Broken drain');
        await getButton(page, 'Save placemark').click();
        await expect(
            getMap(page)
                .getByRole('button', { name: /Broken drain/ })
                .first(),
        ).toBeVisible();
    });

    await test.step('the banner leads to the system settings', async () => {
        await getButton(page, 'Settings').click();
        await expect(page.locator('.system-banner')).toContainText(/settings/i);
    });
});
