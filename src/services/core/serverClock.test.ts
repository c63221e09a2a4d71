import { createFakeStorage } from '@test/fakes/storage';

import { createCache } from '../cache/cache';
import { createServerClock } from './serverClock';

const NOW_MS = Date.parse('2026-08-10T12:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

test.each([
    {
        name: 'a phone that is an hour behind',
        serverTimeMs: NOW_MS + HOUR_MS,
        durationMs: 0,
        expectedOffsetMs: HOUR_MS,
    },
    {
        name: 'a phone that is an hour ahead',
        serverTimeMs: NOW_MS - HOUR_MS,
        durationMs: 0,
        expectedOffsetMs: -HOUR_MS,
    },
    {
        name: 'a correct phone with a slow response',
        serverTimeMs: NOW_MS - 9000,
        durationMs: 10_000,
        expectedOffsetMs: 0,
    },
])('the offset of $name is $expectedOffsetMs ms', ({ serverTimeMs, durationMs, expectedOffsetMs }) => {
    const clock = createServerClock(createCache(createFakeStorage()));

    clock.recordResponse(new Response(null, { headers: { 'Server-Time': String(serverTimeMs) } }), NOW_MS - durationMs);

    expect(clock.getOffsetMs()).toBe(expectedOffsetMs);
});
