import type { LocationFix } from '@api/schema';
import { buildTask } from '@test/support/tasks';

import { buildMemberOptions, countUnfinishedTasks, sortByDistance } from './assigneeOptions';

function buildFix(lat: number, time: string) {
    return { lat, lng: 10, recordedAt: `2026-08-10T${time}:00Z` } as LocationFix;
}

test('members are sorted by distance, with stale fixes after recent ones and no fix last', () => {
    const members = ['notSharing', 'stale', 'far', 'near'].map((userId) => ({ userId, displayName: '', colour: '' }));
    const fixes = { stale: buildFix(52, '11:30'), far: buildFix(52.02, '12:00'), near: buildFix(52.01, '12:00') };

    const options = buildMemberOptions(members, fixes, { lat: 52, lng: 10 }, Date.parse('2026-08-10T12:00:00Z'));

    expect(sortByDistance(options).map(({ person }) => person.userId)).toEqual(['near', 'far', 'stale', 'notSharing']);
});

test("a person's count includes open and in-progress tasks only", () => {
    const tasks = (['open', 'inProgress', 'done', 'cancelled'] as const).map((status) => buildTask({ status }));

    expect(countUnfinishedTasks(tasks).get('tom')).toBe(2);
});
