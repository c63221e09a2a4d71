import { formatDuration, formatElapsedTime, formatTrackDistance } from './trackFormat';

test.each([
    [0, '0.00 km'],
    [996, '1.00 km'],
    [12_480, '12.48 km'],
])('a distance of %d m is "%s"', (distanceM, expected) => {
    expect(formatTrackDistance(distanceM)).toBe(expected);
});

test.each([
    [-1, '0:00:00'],
    [2538, '0:42:18'],
    [90_005, '25:00:05'],
])('an elapsed time of %d s is "%s"', (seconds, expected) => {
    expect(formatElapsedTime(seconds * 1000)).toBe(expected);
});

test.each([
    [45, '45 s'],
    [3599, '59 min'],
    [7680, '2 h 8 min'],
])('a duration of %d s is "%s"', (seconds, expected) => {
    expect(formatDuration(seconds * 1000)).toBe(expected);
});
