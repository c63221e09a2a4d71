import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocationFix, Me, Member, Placemark } from '@api/schema';
import type { MapAdapter } from '@platform/map';
import type { Coordinates } from '@util/geo';

import type { FakeRoutes } from '../fakes/network';
import { buildPlacemark } from './buildPlacemark';
import { ADMIN, renderApp } from './renderApp';

const CREATED_AT = '2026-08-01T08:00:00Z';

function createMember(userId: string, displayName: string, sharingOn = true): Member {
    return { userId, displayName, sharingOn, colour: '#C2410C', role: 'member', joinedAt: CREATED_AT };
}

export function createFix(userId: string, position: Coordinates, ageMs = 0): LocationFix {
    const recordedAt = new Date(Date.now() - ageMs).toISOString();
    return { userId, farmId: 'farm', ...position, accuracyM: 4, speedMps: 1.7, recordedAt };
}

export function createPlacemark(name: string, position: Coordinates): Placemark {
    return buildPlacemark({ type: 'hazard', name, ...position });
}

export const TEAM = [
    createMember('anna', 'Anna Berg', false),
    createMember('paul', 'Paul Hayes', false),
    createMember('tom', 'Tom Keller'),
    createMember('maria', 'Maria Silva'),
];

interface MapOptions {
    me?: Me;
    members?: Member[];
    fixes?: LocationFix[];
    placemarks?: Placemark[];
    routes?: FakeRoutes;
    /** Replaces parts of the fake adapter. */
    adapter?: Partial<MapAdapter>;
}

export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on its Map tab, with the given lists as the server's data. */
export async function renderMap({
    me = ADMIN,
    members = TEAM,
    fixes = [],
    placemarks = [],
    routes,
    adapter,
}: MapOptions = {}) {
    const services = await renderApp({
        me: null,
        routes: {
            'GET /me': () => me,
            'GET /farms/farm/members': () => ({ items: members }),
            'GET /farms/farm/locations': () => ({ items: fixes }),
            'GET /placemarks': () => ({ items: placemarks }),
            ...routes,
        },
    });
    Object.assign(services.platform.map, adapter);
    await act(() => services.session.startSession({ token: 'token', user: me.user }));
    if (!me.farm) await act(services.farm.continueAsProvider);
    await advanceTime(0);
    return services;
}

/** Gives the fake map a size, without which the camera does not move. */
export async function layOutMap() {
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 780 } } });
    await advanceTime(100);
}
