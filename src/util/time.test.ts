import { compareTimestamps, formatDay } from './time';

const NOW = new Date(2027, 7, 10, 0, 30);

test.each([
    [new Date(2027, 7, 10, 23, 59), 'Today'],
    [new Date(2027, 7, 9, 23, 59), 'Yesterday'],
    [new Date(2027, 7, 11, 0, 0), 'Tomorrow'],
    [new Date(2027, 7, 12), 'Thu 12 Aug'],
    [new Date(2025, 7, 12), '12 Aug 2025'],
])('%s is formatted as "%s"', (timestamp, expectedText) => {
    expect(formatDay(timestamp, NOW)).toBe(expectedText);
});

test('timestamps of different precision are ordered by time', () => {
    expect(compareTimestamps('2027-08-10T12:00:00Z', '2027-08-10T12:00:00.5Z')).toBeLessThan(0);
});
