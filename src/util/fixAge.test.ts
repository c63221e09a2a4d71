import { formatLongAge, formatShortAge, getFixAgeMs, isStaleAge } from './fixAge';

const MINUTE_MS = 60_000;
const NOW_MS = Date.parse('2026-08-10T12:00:00Z');

test('the age of a fix is the time since it was recorded', () => {
    expect(getFixAgeMs({ recordedAt: '2026-08-10T11:59:52Z' }, NOW_MS)).toBe(8000);
});

test('a fix from the future has an age of zero', () => {
    expect(getFixAgeMs({ recordedAt: '2026-08-10T12:00:05Z' }, NOW_MS)).toBe(0);
});

test('a fix of exactly 10 minutes is not stale', () => {
    expect(isStaleAge(10 * MINUTE_MS)).toBe(false);
});

test('a fix older than 10 minutes is stale', () => {
    expect(isStaleAge(10 * MINUTE_MS + 1)).toBe(true);
});

test.each([
    [MINUTE_MS - 1, 'now'],
    [MINUTE_MS, '1 min'],
    [60 * MINUTE_MS - 1, '59 min'],
    [60 * MINUTE_MS, '1 h'],
    [230 * MINUTE_MS, '3 h'],
])('the short form of %d ms is "%s"', (ageMs, expectedText) => {
    expect(formatShortAge(ageMs)).toBe(expectedText);
});

test.each([
    [1999, 'just now'],
    [8900, '8 seconds ago'],
    [2 * MINUTE_MS - 1, '1 minute ago'],
    [230 * MINUTE_MS, '3 hours ago'],
])('the long form of %d ms is "%s"', (ageMs, expectedText) => {
    expect(formatLongAge(ageMs)).toBe(expectedText);
});
