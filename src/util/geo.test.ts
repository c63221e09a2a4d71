import {
    formatCompassDirection,
    formatDistance,
    formatSpeed,
    getBearingDegrees,
    getDistanceM,
    interpolatePosition,
} from './geo';

const ORIGIN = { lat: 0, lng: 0 };

describe('getDistanceM', () => {
    test.each([
        ['the same position', ORIGIN, ORIGIN, 0],
        ['a degree of latitude', ORIGIN, { lat: 1, lng: 0 }, 111_195],
        ['a degree of longitude at 60° north', { lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55_597],
        ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
        ['antipodes', ORIGIN, { lat: 0, lng: 180 }, 20_015_114],
    ])('measures %s', (_, from, to, expectedDistanceM) => {
        expect(getDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 0);
    });
});

test.each([
    [{ lat: 1, lng: 0 }, 0],
    [{ lat: 0, lng: 1 }, 90],
    [{ lat: -1, lng: 0 }, 180],
    [{ lat: 0, lng: -1 }, 270],
])('the bearing from the origin to %j is %d degrees', (to, expectedDegrees) => {
    expect(getBearingDegrees(ORIGIN, to)).toBeCloseTo(expectedDegrees);
});

test.each([
    [22, 'North'],
    [23, 'North-east'],
    [180, 'South'],
    [337, 'North-west'],
    [338, 'North'],
])('a bearing of %d degrees is %s', (bearingDegrees, expectedText) => {
    expect(formatCompassDirection(bearingDegrees)).toBe(expectedText);
});

test.each([
    [324, '320 m'],
    [994, '990 m'],
    [996, '1.0 km'],
    [1140, '1.1 km'],
    [9960, '10 km'],
    [24_400, '24 km'],
])('a distance of %d m is formatted as %s', (distanceM, expectedText) => {
    expect(formatDistance(distanceM)).toBe(expectedText);
});

test('a speed is formatted in whole kilometers per hour', () => {
    expect(formatSpeed(1.7)).toBe('6 km/h');
});

test('an interpolated position lies at the given fraction of the way', () => {
    expect(interpolatePosition({ lat: 2, lng: 4 }, { lat: 6, lng: 0 }, 0.25)).toEqual({ lat: 3, lng: 3 });
});
