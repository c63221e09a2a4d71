import { getDueDate } from './dueChoices';

test.each([
    ['inOneHour', '2026-08-10T13:04:30', '2026-08-10T14:04'],
    ['today', '2026-08-10T13:04', '2026-08-10T17:00'],
    ['today', '2026-08-10T16:30', '2026-08-10T23:59'],
    ['tomorrow', '2026-08-10T23:30', '2026-08-11T08:00'],
    ['tomorrow', '2026-10-24T12:00', '2026-10-25T08:00'],
] as const)('%s at the local time %s is %s', (choice, now, expected) => {
    expect(getDueDate(choice, Date.parse(now))).toEqual(new Date(expected));
});
