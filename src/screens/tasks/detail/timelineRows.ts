import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { TimelineEntry } from '@services/tasks/timelineEntries';
import { formatDay } from '@util/time';

export interface TimelineRowContent {
    entry: TimelineEntry;
    /** The entry's own photo, and those that its author added right after it. */
    photoIds: string[];
    /** Set for the first row of a day, unless the timeline starts today. */
    dayText: string | null;
}

const MAX_GROUP_MINUTES = 5;

export function buildTimelineRows(entries: TimelineEntry[], nowMs: number): TimelineRowContent[] {
    const rows: TimelineRowContent[] = [];
    for (const entry of entries) {
        const previousRow = rows.at(-1);
        if (entry.kind === 'photo' && previousRow && canAttachPhoto(previousRow.entry, entry)) {
            previousRow.photoIds.push(entry.value);
            continue;
        }
        const dayText = isSameDay(entry.at, previousRow?.entry.at ?? nowMs) ? null : formatDay(entry.at, nowMs);
        rows.push({ entry, dayText, photoIds: entry.kind === 'photo' ? [entry.value] : [] });
    }
    return rows;
}

function canAttachPhoto(entry: TimelineEntry, photoEntry: TimelineEntry): boolean {
    return (
        (entry.kind === 'comment' || entry.kind === 'photo') &&
        entry.actorId === photoEntry.actorId &&
        entry.deliveryState === photoEntry.deliveryState &&
        differenceInMinutes(photoEntry.at, entry.at) < MAX_GROUP_MINUTES
    );
}
