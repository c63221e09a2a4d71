import type { TrackSession } from '@api/schema';

import { getDayInterval, getMachineTotals, matchesFilter } from './trackFilter';

const getLocalTime = (day: number, hour: number) => new Date(2026, 7, day, hour);

function createSession(overrides: Partial<TrackSession> = {}): TrackSession {
    return {
        id: 'session',
        farmId: 'farm',
        machineId: 'tractor',
        driverId: 'tom',
        startedAt: getLocalTime(10, 23).toISOString(),
        endedAt: getLocalTime(11, 1).toISOString(),
        state: 'ended',
        distanceM: 0,
        revision: 1,
        ...overrides,
    };
}

test('a session over local midnight matches exactly both days', () => {
    const matchesDay = (day: number) =>
        matchesFilter(createSession(), { mode: 'date', dayMs: getLocalTime(day, 12).getTime() }, 0);

    expect([9, 10, 11, 12].filter(matchesDay)).toEqual([10, 11]);
});

test.each([
    { change: 'starts', from: new Date(2026, 2, 29), to: new Date(2026, 2, 30) },
    { change: 'ends', from: new Date(2026, 9, 25), to: new Date(2026, 9, 26) },
])(
    'the day on which European daylight saving time $change runs from local midnight to local midnight',
    ({ from, to }) => {
        expect(getDayInterval(to.getTime() - 1)).toEqual({ from: from.toISOString(), to: to.toISOString() });
    },
);

test('an active session from an earlier day matches today', () => {
    const session = createSession({ endedAt: null, state: 'active' });

    expect(matchesFilter(session, { mode: 'today' }, getLocalTime(12, 8).getTime())).toBe(true);
});

test('an ended session does not match the filter "active"', () => {
    expect(matchesFilter(createSession(), { mode: 'active' }, getLocalTime(11, 8).getTime())).toBe(false);
});

test('totals sum the sessions of each machine, longest first', () => {
    const totals = getMachineTotals([
        createSession({ machineId: 'combine', distanceM: 500 }),
        createSession({ distanceM: 300 }),
        createSession({ distanceM: 400 }),
    ]);

    expect(totals).toMatchObject([
        { machineId: 'tractor', distanceM: 700 },
        { machineId: 'combine', distanceM: 500 },
    ]);
});
