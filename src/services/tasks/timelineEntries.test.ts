import { buildTask } from '@test/support/tasks';

import type { TaskChange } from './taskChange';
import { appendLocalEntries, buildChangeEntries, type TimelineEntry } from './timelineEntries';

const task = buildTask();
const at = '2026-08-10T09:00:00.500Z';

const CHANGES: [TimelineEntry['kind'], TaskChange][] = [
    ['created', { type: 'create', task }],
    ['edited', { type: 'edit', task, changedFields: { notes: '10W-40' }, updatedAt: at, baseUpdatedAt: at }],
    ['comment', { type: 'event', task, event: { id: 'event', kind: 'comment', value: 'On my way', at } }],
];

test.each(CHANGES)('a "%s" event that arrives before its reply is shown once', (kind, change) => {
    const storedEntry = { id: 'event', kind, value: '', at: '2026-08-10T09:00:00.5Z', actorId: 'anna', actor: null };

    expect(appendLocalEntries([storedEntry], buildChangeEntries(change, 'anna'))).toEqual([storedEntry]);
});

test('an edit that also reassigns gives two entries, as on the server', () => {
    const changedFields = { title: 'Change filter', dueAt: null, assigneeId: 'tom', assignee: task.assignee };

    const entries = buildChangeEntries({ type: 'edit', task, changedFields, updatedAt: at, baseUpdatedAt: at }, 'anna');

    expect(entries).toMatchObject([
        { kind: 'edited', value: 'title,dueAt' },
        { kind: 'reassigned', value: 'tom' },
    ]);
});
