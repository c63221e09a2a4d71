import { moveNorth } from '@dev/simulatedRoute';
import { createReading } from '@test/fakes/location';

import { discardFutureReading, isFixDue, selectNewReadings, selectPosition } from './readings';

const ORIGIN = createReading({ timestampMs: 0 });

describe('isFixDue', () => {
    test.each([
        { elapsedMs: 29_999, distanceM: 24.9, expected: false },
        { elapsedMs: 30_000, distanceM: 0, expected: true },
        { elapsedMs: 1000, distanceM: 25.1, expected: true },
        { elapsedMs: 0, distanceM: 100, expected: false },
        { elapsedMs: -60_000, distanceM: 100, expected: false },
    ])('returns $expected after $elapsedMs ms and $distanceM m', ({ elapsedMs, distanceM, expected }) => {
        const reading = createReading({ ...moveNorth(ORIGIN, distanceM), timestampMs: elapsedMs });

        expect(isFixDue(reading, ORIGIN)).toBe(expected);
    });

    test.each([
        { accuracyM: 50, expected: true },
        { accuracyM: 50.1, expected: false },
        { accuracyM: null, expected: true },
    ])('returns $expected for a first reading with accuracy $accuracyM', ({ accuracyM, expected }) => {
        expect(isFixDue(createReading({ accuracyM }), null)).toBe(expected);
    });
});

test.each([
    { behaviour: 'sorts by time', timestampsMs: [3, 1, 2], expected: [1, 2, 3] },
    { behaviour: 'drops repeated readings', timestampsMs: [1, 2, 1], expected: [1, 2] },
    { behaviour: 'drops readings that are not newer than the previous one', timestampsMs: [-1, 0, 1], expected: [1] },
])('selectNewReadings $behaviour', ({ timestampsMs, expected }) => {
    const readings = timestampsMs.map((timestampMs) => createReading({ timestampMs }));

    expect(selectNewReadings(readings, ORIGIN).map((reading) => reading.timestampMs)).toEqual(expected);
});

test('a reading is discarded after the clock is set back by an hour', () => {
    expect(discardFutureReading(ORIGIN, [createReading({ timestampMs: -3_600_000 })], -3_600_000)).toBeNull();
});

test("a reading is kept if the receiver's time is an hour ahead of the clock", () => {
    expect(discardFutureReading(ORIGIN, [createReading({ timestampMs: 2000 })], -3_600_000)).toBe(ORIGIN);
});

describe('selectPosition', () => {
    test('keeps an accurate position during a brief loss of accuracy', () => {
        expect(selectPosition(ORIGIN, createReading({ accuracyM: 80, timestampMs: 14_000 }))).toBe(ORIGIN);
    });

    test('takes an inaccurate reading after 15 s without an accurate one', () => {
        expect(selectPosition(ORIGIN, createReading({ accuracyM: 80, timestampMs: 15_000 })).accuracyM).toBe(80);
    });
});
