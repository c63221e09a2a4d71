import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Task, TaskFilter } from '@api/schema';
import { formatDay } from '@util/time';

import type { LocalTask } from './pendingChanges';
import { isFinishedStatus, isUnfinishedTaskOf } from './taskRules';

export interface TaskSection {
    title: string;
    tasks: LocalTask[];
}

export const OVERDUE_SECTION_TITLE = 'Overdue';

const NO_DUE_TIME_MS = Number.MAX_SAFE_INTEGER;

const FILTER_PREDICATES: Record<TaskFilter, (task: Task, userId: string) => boolean> = {
    mine: isUnfinishedTaskOf,
    assignedByMe: (task, userId) => task.creatorId === userId && !isFinishedStatus(task.status),
    all: (task) => !isFinishedStatus(task.status),
    done: (task) => isFinishedStatus(task.status),
};

export function matchesFilter(task: Task, filter: TaskFilter, userId: string): boolean {
    return FILTER_PREDICATES[filter](task, userId);
}

/** Returns the non-empty sections of a chip: by due time for unfinished tasks, and by local day for finished ones. */
export function buildTaskSections(
    tasks: LocalTask[],
    filter: TaskFilter,
    userId: string,
    nowMs: number,
): TaskSection[] {
    const matchingTasks = tasks.filter((task) => matchesFilter(task, filter, userId));
    return filter === 'done' ? groupByFinishDay(matchingTasks, nowMs) : groupByDueTime(matchingTasks, nowMs);
}

/** Orders by due time, earliest first and none last, and then newest first. */
export function sortByDueTime<Item extends Task>(tasks: Item[]): Item[] {
    // Each timestamp is parsed once, not once per comparison.
    return tasks
        .map((task) => ({ task, dueMs: getDueTimeMs(task), createdMs: Date.parse(task.createdAt) }))
        .sort((left, right) => left.dueMs - right.dueMs || right.createdMs - left.createdMs)
        .map(({ task }) => task);
}

function getDueTimeMs({ dueAt }: Task): number {
    return dueAt === null ? NO_DUE_TIME_MS : Date.parse(dueAt);
}

function groupByDueTime(tasks: LocalTask[], nowMs: number): TaskSection[] {
    const sections: (TaskSection & { maxDueMs: number })[] = [
        { title: OVERDUE_SECTION_TITLE, maxDueMs: nowMs - 1, tasks: [] },
        { title: 'Today', maxDueMs: endOfDay(nowMs).getTime(), tasks: [] },
        { title: 'Later', maxDueMs: NO_DUE_TIME_MS - 1, tasks: [] },
        { title: 'No due date', maxDueMs: NO_DUE_TIME_MS, tasks: [] },
    ];
    for (const task of sortByDueTime(tasks)) {
        const dueMs = getDueTimeMs(task);
        sections.find(({ maxDueMs }) => dueMs <= maxDueMs)?.tasks.push(task);
    }
    return sections.filter((section) => section.tasks.length > 0);
}

function groupByFinishDay(tasks: LocalTask[], nowMs: number): TaskSection[] {
    const sortedEntries = tasks
        .map((task) => ({ task, finishedMs: Date.parse(task.finishedAt ?? task.updatedAt) }))
        .sort((left, right) => right.finishedMs - left.finishedMs);
    const sections: TaskSection[] = [];
    let dayStartMs = Infinity;
    for (const { task, finishedMs } of sortedEntries) {
        if (finishedMs < dayStartMs) {
            dayStartMs = startOfDay(finishedMs).getTime();
            sections.push({ title: formatDay(finishedMs, nowMs), tasks: [] });
        }
        sections.at(-1)?.tasks.push(task);
    }
    return sections;
}
