import { expect, type Page } from '@playwright/test';

import { createFarmWithMembers } from '@dev/apiUser';
import { createTeam, createUser } from '@test/support/accounts';
import { shareFix } from '@test/support/fixes';

import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, setDeviceState, test } from '../support/fixtures';
import { getMap, getMarkerPosition, getMemberMarker, getTeamCardMember } from '../support/map';
import { enableSharing } from '../support/sharing';

const MEMBERS_URL = '**/farms/*/members';

async function captureSheet(page: Page, name: string) {
    await expect(getButton(page, 'Close')).toBeInViewport();
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Close')).toBeHidden();
}

test('map', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await enableSharing(page);
    await expect(getMemberMarker(page, 'Tom Keller')).toBeVisible();
    await captureScreen(page, 'map');

    await getButton(page, 'Switch to standard map').click();
    await setDeviceState(page, { isAirplaneMode: true });
    await expect(getText(page, 'No connection')).toBeVisible();
    await captureScreen(page, 'map-standard-offline');
});

test('member sheets', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await getMemberMarker(page, 'You').click();
    await captureSheet(page, 'map-member-own');

    await getTeamCardMember(page, 'Tom Keller').click();
    await captureSheet(page, 'map-member');

    await getTeamCardMember(page, 'Lena Novak').click();
    await captureSheet(page, 'map-member-stale');

    await getTeamCardMember(page, 'Paul Hayes').click();
    await captureSheet(page, 'map-member-not-sharing');
});

test('follow', async ({ openPhone }) => {
    const { anna, jonas } = await createDemoFarm();
    const page = await openPhone(anna);
    await getTeamCardMember(page, 'Jonas Weber').click();
    await getButton(page, 'Follow').click();
    for (const position of [
        { lat: 52.4192, lng: 0.2666 },
        { lat: 52.4196, lng: 0.2671 },
        { lat: 52.4198, lng: 0.2681 },
    ]) {
        await shareFix(jonas, position);
        await expect.poll(() => getMarkerPosition(getMemberMarker(page, 'Jonas Weber'))).toEqual(position);
    }
    await captureScreen(page, 'map-follow');

    await getMap(page).dragTo(getMap(page), {
        sourcePosition: { x: 200, y: 600 },
        targetPosition: { x: 120, y: 560 },
        steps: 4,
    });
    await expect(getText(page, 'Tap to re-centre')).toBeVisible();
    await captureScreen(page, 'map-follow-paused');
});

test('follow while driving', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await enableSharing(page);
    await getButton(page, 'Start driving').click();
    await page.getByRole('radio', { name: 'Tractor 2' }).click();
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Stop')).toBeVisible();
    await getButton(page, 'Show the whole team').click();
    await getMemberMarker(page, 'Tom Keller').click();
    await getButton(page, 'Follow').click();
    await expect(getButton(page, 'Close')).toBeHidden();
    await captureScreen(page, 'map-follow-driving');
});

test('location denied', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna, { device: { locationPermission: 'denied' } });
    await expect(getMemberMarker(page, 'Tom Keller')).toBeVisible();
    await captureScreen(page, 'map-denied');

    await getButton(page, 'Show tracks').click();
    await captureScreen(page, 'map-denied-tracks');

    await getMemberMarker(page, 'Tom Keller').click();
    await expect(getButton(page, 'Follow')).toBeInViewport();
    await captureScreen(page, 'map-denied-member');

    await getButton(page, 'Follow').click();
    await expect(getButton(page, 'Close')).toBeHidden();
    await captureScreen(page, 'map-denied-follow');
});

test('empty map', async ({ openPhone }) => {
    const anna = await createUser('Anna Berg');
    await createFarmWithMembers('North Field', anna, []);
    const page = await openPhone(anna);
    await expect(getText(page, 'No members yet')).toBeVisible();
    await expect(getMemberMarker(page, 'You')).toBeVisible();
    await captureScreen(page, 'map-empty');
});

test('large team with long names', async ({ openPhone }) => {
    const names = ['Maximiliane von Hohenberg-Schwarzenfeld', 'Bo Li', 'Konstantinos Papadopoulos', 'Eva Lund'];
    const [owner, ...members] = await Promise.all(
        Array.from({ length: 50 }, (_, index) => createUser(names[index % names.length])),
    );
    await createFarmWithMembers('Hohenberg & Schwarzenfeld Agricultural Partnership', owner, members);
    for (const [index, member] of members.slice(0, 12).entries()) {
        await shareFix(member, { lat: 52.412 + index / 1000, lng: 0.259 + ((index * 5) % 12) / 800 });
    }
    const page = await openPhone(owner, { viewport: { width: 360, height: 640 } });
    await getButton(page, /12 of 50 sharing/).click();
    await captureScreen(page, 'map-large-team');

    await getTeamCardMember(page, names[0]).first().click();
    await captureSheet(page, 'map-member-long-name');
});

test('team loading', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna, {
        preparePage: (newPage) => newPage.route(MEMBERS_URL, () => {}),
    });
    await expect(page.getByRole('progressbar', { name: 'Loading the team' })).toBeVisible();
    await captureScreen(page, 'map-loading');
});

test('team error', async ({ openPhone }) => {
    const page = await openPhone((await createTeam()).anna, {
        preparePage: (newPage) => newPage.route(MEMBERS_URL, (route) => route.abort()),
    });
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, 'map-error');
});

test('build without a map key', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await expect(getMemberMarker(page, 'Tom Keller')).toBeVisible();
    await page.evaluate(() => Object.assign(window.headland.services.platform.map, { isAvailable: false }));
    await captureScreen(page, 'map-unavailable');
});

test('service provider', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).rob);
    await expect(getText(page, 'From North Field')).toBeVisible();
    await captureScreen(page, 'map-provider');
});

test('service provider without placemarks', async ({ openPhone }) => {
    const page = await openPhone(await createUser('Rob Fischer'));
    await page.evaluate(() => window.headland.services.farm.continueAsProvider());
    await expect(getText(page, 'No shared placemarks')).toBeVisible();
    await captureScreen(page, 'map-provider-empty');
});
