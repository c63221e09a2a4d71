import { expect } from '@playwright/test';

import { readResponse } from '@api/httpClient';
import { createRouteReadings, moveNorth } from '@dev/simulatedRoute';
import { createTeam } from '@test/support/accounts';
import { getDistanceM } from '@util/geo';

import { test } from './support/fixtures';
import { getMarkerPosition, getMemberMarker } from './support/map';
import { enableSharing, getSharingSwitch, playReadings } from './support/sharing';

const START = { lat: 52.419, lng: 0.263 };

test("acceptance check 3: a member's walk of 100 m moves the marker on a teammate's map", async ({ openPhone }) => {
    const { anna, tom } = await createTeam();
    const [annaPage, tomPage] = await Promise.all([openPhone(anna), openPhone(tom, { device: { position: START } })]);
    await Promise.all([enableSharing(annaPage), enableSharing(tomPage)]);
    const marker = getMemberMarker(annaPage, 'Tom Keller');
    await expect.poll(() => getMarkerPosition(marker)).toEqual(START);

    const walk = createRouteReadings([START, moveNorth(START, 100)], { speedMps: 1.4, startMs: Date.now() });
    await playReadings(tomPage, walk);

    // The latest fix is less than 25 m behind the walker.
    await expect.poll(async () => getDistanceM(START, await getMarkerPosition(marker))).toBeGreaterThan(75);
});

test('acceptance check 4: turning sharing off removes the marker and the stored fix', async ({ openPhone }) => {
    const { anna, tom, farm } = await createTeam();
    const [annaPage, tomPage] = await Promise.all([openPhone(anna), openPhone(tom)]);
    await enableSharing(tomPage);
    await expect(getMemberMarker(annaPage, 'Tom Keller')).toBeVisible();

    await getSharingSwitch(tomPage).click();

    await expect(getMemberMarker(annaPage, 'Tom Keller')).toHaveCount(0);
    const params = { path: { farmId: farm.id } };
    expect((await readResponse(anna.api.GET('/farms/{farmId}/locations', { params }))).items).toEqual([]);
});
