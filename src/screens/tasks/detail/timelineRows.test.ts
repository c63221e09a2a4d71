import type { TimelineEntry } from '@services/tasks/timelineEntries';

import { buildTimelineRows } from './timelineRows';

function buildRows(...entries: Partial<TimelineEntry>[]) {
    const comment: TimelineEntry = {
        id: '',
        kind: 'comment',
        value: '',
        at: '2026-08-10T09:00',
        actorId: 'tom',
        actor: null,
    };
    return buildTimelineRows(
        entries.map((entry) => ({ ...comment, ...entry })),
        Date.parse('2026-08-10T12:00'),
    );
}

test("photos join their author's preceding comment", () => {
    const rows = buildRows({}, { kind: 'photo', value: 'first' }, { kind: 'photo', value: 'second' });

    expect(rows).toMatchObject([{ photoIds: ['first', 'second'] }]);
});

test.each<Partial<TimelineEntry>>([{ actorId: 'anna' }, { at: '2026-08-10T09:05' }, { deliveryState: 'pending' }])(
    'a photo that differs by %j gets its own row',
    (difference) => {
        expect(buildRows({}, { kind: 'photo', ...difference })).toHaveLength(2);
    },
);

test('the first row of each day names the day', () => {
    const rows = buildRows({ at: '2026-08-09T08:00' }, { at: '2026-08-09T18:00' }, {});

    expect(rows.map(({ dayText }) => dayText)).toEqual(['Yesterday', null, 'Today']);
});
