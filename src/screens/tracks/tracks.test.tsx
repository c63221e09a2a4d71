import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Machine, Me, TrackSession } from '@api/schema';
import type { FakeRoutes } from '@test/fakes/network';
import { ADMIN, renderApp } from '@test/support/renderApp';

const WORKER: Me = { ...ADMIN, membership: { ...ADMIN.membership!, role: 'member' } };
const COMBINE: Machine = {
    id: 'combine',
    farmId: 'farm',
    name: 'Lexion',
    kind: 'combine',
    colour: '#F0C35A',
    archived: false,
    updatedAt: '2026-08-01T08:00:00Z',
};
const ACTIVE_SESSION: TrackSession = {
    id: 'session',
    farmId: 'farm',
    machineId: COMBINE.id,
    driverId: 'tom',
    startedAt: new Date(2026, 7, 10, 12, 30).toISOString(),
    endedAt: null,
    state: 'active',
    distanceM: 12_480,
    revision: 0,
};

function renderFarm(me: Me, sessions: TrackSession[], extraRoutes: FakeRoutes = {}) {
    const routes = {
        ...extraRoutes,
        'GET /farms/farm/members': () => ({ items: [{ ...me.user, ...me.membership }] }),
        'GET /farms/farm/machines': () => ({ items: [COMBINE] }),
        'GET /farms/farm/track-sessions': () => ({ items: sessions }),
    };
    return renderApp({ me, routes });
}

async function renderTrackSheet(me: Me, session: TrackSession) {
    const { map } = await renderFarm(me, [session]);
    await act(async () => map.selectItem({ kind: 'track', id: session.id }));
    expect(screen.getByText('12.48 km')).toBeOnTheScreen();
}

async function pressText(text: string) {
    fireEvent.press(screen.getByText(text));
    await act(() => jest.advanceTimersByTimeAsync(0));
}

test('a track shows its machine, driver, start, end and duration', async () => {
    const endedAt = new Date(2026, 7, 10, 14, 38).toISOString();

    await renderTrackSheet(WORKER, { ...ACTIVE_SESSION, state: 'ended', endedAt });

    for (const text of ['Lexion', 'former member', '12:30', '14:38', '2 h 8 min']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test.each([
    { title: "an admin can end a teammate's session", me: ADMIN, expectedCount: 1 },
    { title: "a worker cannot end a teammate's session", me: WORKER, expectedCount: 0 },
])('$title', async ({ me, expectedCount }) => {
    await renderTrackSheet(me, ACTIVE_SESSION);

    expect(screen.queryAllByRole('button', { name: 'End session' })).toHaveLength(expectedCount);
});

test("a driver's member sheet names the machine", async () => {
    const { map } = await renderFarm(WORKER, [{ ...ACTIVE_SESSION, driverId: WORKER.user.id }]);

    await act(async () => map.selectItem({ kind: 'member', id: WORKER.user.id }));

    expect(screen.getByRole('button', { name: /Driving Lexion/ })).toBeOnTheScreen();
});

describe("today's total of a session over midnight", () => {
    async function renderTotals(extraRoutes: FakeRoutes) {
        jest.setSystemTime(new Date(2026, 7, 11, 8));
        const startedAt = new Date(2026, 7, 10, 21).toISOString();
        const endedAt = new Date(2026, 7, 11, 1).toISOString();
        const { tracks } = await renderFarm(
            WORKER,
            [{ ...ACTIVE_SESSION, state: 'ended', startedAt, endedAt }],
            extraRoutes,
        );
        await act(async () => tracks.setTracksShown(true));
    }

    test('leaves out the distance before midnight', async () => {
        await renderTotals({ 'GET /track-sessions/session/distance': () => ({ distanceM: 2000 }) });

        expect(await screen.findByText('1 track · 10.48 km')).toBeOnTheScreen();
    });

    test('is estimated from the time after midnight while the server is unreachable', async () => {
        await renderTotals({});

        expect(await screen.findByText('1 track · 3.12 km')).toBeOnTheScreen();
    });
});

test('Start says that it turns sharing on, and does', async () => {
    const { location } = await renderFarm(WORKER, []);
    await pressText('Start driving');
    expect(screen.getByText(/Start also turns on/)).toBeOnTheScreen();

    await pressText('Start');
    await pressText('Continue');

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
    expect(location.sharingStore.getState().isSharingOn).toBe(true);
});

test('a worker sees the machines and cannot add one', async () => {
    await renderFarm(WORKER, []);
    await pressText('More');

    await pressText('Machines');

    expect(screen.getByText('Lexion')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add machine' })).toBeNull();
});
