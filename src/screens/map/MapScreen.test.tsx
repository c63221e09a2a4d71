import { BackHandler, StatusBar } from 'react-native';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import Avatar from '@components/Avatar';
import { createReading } from '@test/fakes/location';
import { createJsonResponse } from '@test/fakes/network';
import { ADMIN } from '@test/support/renderApp';
import { advanceTime, createFix, createPlacemark, layOutMap, renderMap, TEAM } from '@test/support/renderMap';

const MINUTE_MS = 60_000;
const FIELD = { lat: 52.42, lng: 0.265 };
const YARD = { lat: 52.419, lng: 0.265 };
const CAMERA_ON_FIELD = expect.objectContaining({
    center: { lat: expect.closeTo(FIELD.lat, 2), lng: expect.closeTo(FIELD.lng, 2) },
});
const PROVIDER = { ...ADMIN, farm: null, membership: null };

function renderMapWithTom(ageMs = 0) {
    return renderMap({ fixes: [createFix('tom', FIELD, ageMs)] });
}

function getTomMarker() {
    return screen.getByLabelText(/^Tom Keller on the map/, { includeHiddenElements: true });
}

async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(100);
}

describe('member marker', () => {
    test('its age advances without a new fix', async () => {
        await renderMapWithTom(2 * MINUTE_MS - 500);

        await advanceTime(1000);

        expect(within(getTomMarker()).getByText('2 min')).toBeOnTheScreen();
    });

    test('it turns grey when its fix becomes older than 10 minutes', async () => {
        await renderMapWithTom(10 * MINUTE_MS - 500);
        expect(getTomMarker().findByType(Avatar).props.appearance).toBe('normal');

        await advanceTime(1000);

        expect(getTomMarker().findByType(Avatar).props.appearance).toBe('stale');
    });

    test('it moves to a new fix through intermediate positions', async () => {
        const { team } = await renderMapWithTom();

        act(() => team.fixes.putRecord(createFix('tom', YARD)));
        await advanceTime(200);
        const intermediateLat = getTomMarker().props.position.lat;
        await advanceTime(1000);

        expect(intermediateLat).toBeLessThan(FIELD.lat);
        expect(intermediateLat).toBeGreaterThan(YARD.lat);
        expect(getTomMarker().props.position).toEqual(YARD);
    });

    test('it is not animated while another tab is shown', async () => {
        const { team } = await renderMapWithTom();
        await pressControl(/More/, 'tab');

        act(() => team.fixes.putRecord(createFix('tom', YARD)));

        expect(getTomMarker().props.position).toEqual(YARD);
    });
});

describe('camera', () => {
    test('it fits the team once the map is laid out', async () => {
        const { platform } = await renderMapWithTom();
        await advanceTime(100);
        expect(platform.map.cameraMoves).toEqual([]);

        await layOutMap();

        expect(platform.map.cameraMoves).toEqual([CAMERA_ON_FIELD]);
    });

    test('it fits the placemarks if nobody is on the map', async () => {
        const { platform } = await renderMap({ placemarks: [createPlacemark('Gate', FIELD)] });

        await layOutMap();

        expect(platform.map.cameraMoves).toEqual([CAMERA_ON_FIELD]);
    });

    test.each(['tom', 'maria'])('a later fix of %s does not move it', async (userId) => {
        const { platform, team } = await renderMapWithTom();
        await layOutMap();

        act(() => team.fixes.putRecord(createFix(userId, YARD)));
        await advanceTime(100);

        expect(platform.map.cameraMoves).toHaveLength(1);
    });

    test('a later banner does not move it', async () => {
        const { platform, connectionStore } = await renderMapWithTom();
        await layOutMap();
        await advanceTime(2000);

        act(() => connectionStore.setState({ isOffline: true }));
        fireEvent(screen.getByText('No connection'), 'layout', { nativeEvent: { layout: { height: 160 } } });
        await advanceTime(100);

        expect(screen.getByTestId('map').props.padding.top).toBe(160);
        expect(platform.map.cameraMoves).toHaveLength(1);
    });

    test.each(['Show the whole team', /^Tom Keller,/])('after a gesture, %s moves it back', async (buttonName) => {
        const { platform } = await renderMapWithTom();
        await layOutMap();
        fireEvent(screen.getByTestId('map'), 'gesture');

        await pressControl(buttonName);

        expect(platform.map.cameraMoves).toEqual([CAMERA_ON_FIELD, CAMERA_ON_FIELD]);
    });
});

describe('member sheet', () => {
    test('it gives the distance and direction from the user', async () => {
        const { platform } = await renderMapWithTom();
        await act(() => platform.location.emitReadings([createReading(YARD)]));

        await pressControl(/^Tom Keller,/);

        expect(screen.getByText('North of you')).toBeOnTheScreen();
        expect(screen.getByText('110 m')).toBeOnTheScreen();
    });

    test('it offers Chat but not Follow for a member who is not sharing', async () => {
        await renderMap();

        await pressControl('Paul Hayes, not sharing location');

        expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
    });

    test('it tells the user that an unshared position is private', async () => {
        const { platform } = await renderMap();
        await act(() => platform.location.emitReadings([createReading(YARD)]));

        await pressControl(/^You on the map/);

        expect(screen.getByText('Only you see this position')).toBeOnTheScreen();
    });

    test('it closes on a tap on the map', async () => {
        const { map } = await renderMapWithTom();
        await pressControl(/^Tom Keller,/);

        fireEvent.press(screen.getByTestId('map'));

        expect(map.store.getState().selection).toBeNull();
    });

    test('it closes when the member leaves the farm', async () => {
        const { map, team } = await renderMapWithTom();
        await pressControl(/^Tom Keller,/);

        act(() => team.members.removeRecord('tom'));

        expect(map.store.getState().selection).toBeNull();
    });

    test('no part of it is announced as a slider', async () => {
        await renderMapWithTom();

        await pressControl(/^Tom Keller,/);

        expect(screen.getByRole('heading', { name: 'Tom Keller' })).toBeOnTheScreen();
        expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
    });
});

test.each([/^Tom Keller,/, /^Gate/])("Android's back button closes what %s opened", async (buttonName) => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { map } = await renderMap({ placemarks: [createPlacemark('Gate', FIELD)] });
    await pressControl(buttonName);
    expect(map.store.getState().selection).not.toBeNull();

    act(() => void addBackListener.mock.lastCall?.[1]());

    expect(map.store.getState().selection).toBeNull();
});

test('the map is shown while the team is still loading', async () => {
    await renderMap({ routes: { 'GET /farms/farm/members': () => new Promise(() => {}) } });

    expect(screen.getByTestId('map')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading the team' })).toBeOnTheScreen();
});

test('Try again loads a team that failed to load', async () => {
    const listMembers = jest.fn((): unknown => createJsonResponse({ code: 'internal', message: 'failed' }, 500));
    await renderMap({ routes: { 'GET /farms/farm/members': listMembers } });
    listMembers.mockReturnValue({ items: TEAM });

    await pressControl('Try again');

    expect(screen.getByText('2 of 4 sharing')).toBeOnTheScreen();
});

test('a farmer who is alone gets the invite code and Start driving', async () => {
    await renderMap({ members: TEAM.slice(0, 1) });

    expect(screen.getByText('No members yet – share your invite code')).toBeOnTheScreen();
    expect(screen.getByText('K7RM 4XQ9')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start driving' })).toBeOnTheScreen();
});

test('a user without a farm gets shared placemarks and no farm controls', async () => {
    await renderMap({ me: PROVIDER, placemarks: [createPlacemark('Gate', FIELD)] });

    expect(screen.getByRole('button', { name: /Gate/ })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByRole('button', { name: /Start driving|whole team|tracks/ })).toBeNull();
});

test('a build without an API key shows an error in place of the map', async () => {
    await renderMap({ adapter: { isAvailable: false } });

    expect(screen.getByText('The map is not available')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
});

test('the status bar is light only while the satellite map is shown', async () => {
    const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle;
    await renderMap();
    expect(getBarStyle()).toBe('light-content');

    await pressControl(/More/, 'tab');

    expect(getBarStyle()).toBe('dark-content');
});
