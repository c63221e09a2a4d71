import type { Task, TaskFilter } from '@api/schema';
import { buildTask } from '@test/support/tasks';

import { buildTaskSections } from './taskSections';

/** Returns a time of the local time zone in August 2026. */
function getTimestamp(day: number, hours: number, minutes = 0) {
    return new Date(2026, 7, day, hours, minutes).toISOString();
}

function listSections(tasks: Partial<Task>[], filter: TaskFilter) {
    const sections = buildTaskSections(tasks.map(buildTask), filter, 'anna', Date.parse(getTimestamp(10, 14)));
    return sections.map((section) => [section.title, ...section.tasks.map(({ id }) => id)]);
}

test('unfinished tasks are grouped by the local day of their due time, earliest first', () => {
    const tasks = [
        { id: 'undated' },
        { id: 'midnight', dueAt: getTimestamp(11, 0) },
        { id: 'lastMinute', dueAt: getTimestamp(10, 23, 59) },
        { id: 'now', dueAt: getTimestamp(10, 14) },
        { id: 'morning', dueAt: getTimestamp(10, 8) },
    ];

    expect(listSections(tasks, 'all')).toEqual([
        ['Overdue', 'morning'],
        ['Today', 'now', 'lastMinute'],
        ['Later', 'midnight'],
        ['No due date', 'undated'],
    ]);
});

test('Done lists done and cancelled tasks by day, newest first', () => {
    const tasks: Partial<Task>[] = [
        { id: 'open' },
        { id: 'first', status: 'done', finishedAt: getTimestamp(9, 23, 59) },
        { id: 'second', status: 'cancelled', finishedAt: getTimestamp(10, 0) },
        { id: 'third', status: 'done', finishedAt: getTimestamp(10, 9) },
    ];

    expect(listSections(tasks, 'done')).toEqual([
        ['Today', 'third', 'second'],
        ['Yesterday', 'first'],
    ]);
});

test.each([
    ['mine', 'forAnna'],
    ['assignedByMe', 'byAnna'],
] as const)('the filter %s selects only the unfinished task %s', (filter, expectedId) => {
    const tasks: Partial<Task>[] = [
        { id: 'forAnna', creatorId: 'tom', assigneeId: 'anna' },
        { id: 'byAnna' },
        { id: 'finished', assigneeId: 'anna', status: 'done' },
    ];

    expect(listSections(tasks, filter)).toEqual([['No due date', expectedId]]);
});
