import { moveNorth } from '@dev/simulatedRoute';
import { getDistanceM } from '@util/geo';

import { filterReading, INITIAL_FILTER_STATE } from './pointFilter';

const ORIGIN = { lat: 52, lng: 10 };

type Sample = [second: number, northM: number, speedMps: number | null, accuracyM?: number | null];

/** Returns the stored points as [second, northM]. */
function filterSamples(...samples: Sample[]) {
    let state = INITIAL_FILTER_STATE;
    return samples.flatMap(([second, northM, speedMps, accuracyM = 4]) => {
        const reading = { ...moveNorth(ORIGIN, northM), timestampMs: second * 1000, speedMps, accuracyM };
        const result = filterReading(state, reading);
        state = result.state;
        return result.point ? [[second, Math.round(getDistanceM(ORIGIN, result.point))]] : [];
    });
}

/** Returns the points that follow a first, stationary one at the origin. */
function filterAfterStart(...samples: Sample[]) {
    return filterSamples([0, 0, 0], ...samples).slice(1);
}

test('the first reading with an accuracy of at most 50 m is stored', () => {
    expect(filterSamples([0, 0, 0, 50.1], [1, 3, 0, 50])).toEqual([[1, 3]]);
});

test('a reading that is not later than the last point is dropped', () => {
    expect(filterAfterStart([0, 9, 3], [-1, 9, 3])).toEqual([]);
});

test('a moving reading is stored after 5 m', () => {
    expect(filterAfterStart([1, 3, 3], [2, 6, 3])).toEqual([[2, 6]]);
});

test('a moving reading is stored after 5 s', () => {
    expect(filterAfterStart([4, 1.6, 0.4], [5, 2, 0.4])).toEqual([[5, 2]]);
});

test('the reading at which movement ends is stored', () => {
    expect(filterAfterStart([1, 1, 1], [2, 2, 0.1])).toEqual([[2, 2]]);
});

test('stationary drift within the accuracy plus 12 m repeats the last position every 5 s', () => {
    expect(filterAfterStart([4, 15, 0], [5, 15.9, 0])).toEqual([[5, 0]]);
});

test('a stationary reading outside the noise radius is stored', () => {
    expect(filterAfterStart([1, 16.1, 0])).toEqual([[1, 16]]);
});

test('after a repeated point, a stationary reading outside the noise radius waits for 5 s', () => {
    expect(filterAfterStart([5, 0, 0], [6, 17, 0], [10, 18, 0]).slice(1)).toEqual([[10, 18]]);
});

test.each([null, -1])('with the unknown speed %p, the noise radius is the accuracy', (speedMps) => {
    expect(filterAfterStart([1, 7, speedMps, 8], [2, 9, speedMps, 8])).toEqual([[2, 9]]);
});

test('an unknown accuracy counts as 0', () => {
    expect(filterAfterStart([5, 1, null, null])).toEqual([[5, 1]]);
});
