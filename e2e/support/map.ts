import type { Locator, Page } from '@playwright/test';

/** Finds the marker of a teammate by display name, or the user's own by "You". */
export function getMemberMarker(page: Page, name: string) {
    return page.getByRole('button', { name: `${name} on the map` });
}

/** Finds a teammate on the team card. */
export function getTeamCardMember(page: Page, displayName: string) {
    return page.getByRole('button', { name: new RegExp(`^${displayName},`) });
}

/** Returns where marker is drawn. A marker moves in steps, so poll for the expected value. */
export function getMarkerPosition(marker: Locator) {
    return marker.evaluate(({ dataset }) => ({ lat: Number(dataset.lat), lng: Number(dataset.lng) }));
}

export function getMap(page: Page) {
    return page.getByRole('region', { name: /^Map, / });
}

/** The preview takes the right mouse button for a long press. */
export async function longPressMap(page: Page, position = { x: 24, y: 320 }) {
    await getMap(page).click({ button: 'right', position });
}
