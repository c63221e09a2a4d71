import type { TaskStatus } from '@api/schema';
import type { IconSource } from '@components/Icon';
import type { TimelineEntry } from '@services/tasks/timelineEntries';

import { formatShortName } from '../personNames';

export interface HistoryDescription {
    icon: IconSource;
    /** Follows the actor's name. */
    text: string;
    /** Follows text. */
    status?: TaskStatus;
}

const STATUS_ICONS: Record<TaskStatus, IconSource> = {
    open: 'refresh',
    inProgress: 'play',
    done: 'checkmark',
    cancelled: 'close',
};

const FIELD_LABELS: Record<string, string> = { dueAt: 'due time', placemarkId: 'placemark', machineId: 'machine' };

/** Returns null for a comment or photo, which is shown with its content instead. */
export function describeHistoryEntry(entry: TimelineEntry, viewerId: string): HistoryDescription | null {
    switch (entry.kind) {
        case 'created':
            return { icon: 'add', text: 'created the task' };
        case 'edited':
            return { icon: 'pencil', text: `changed the ${formatFieldNames(entry.value)}` };
        case 'reassigned':
            return { icon: 'swap-horizontal', text: describeReassignment(entry, viewerId) };
        case 'statusChanged':
            return describeStatusChange(entry.value as TaskStatus);
        default:
            return null;
    }
}

function describeStatusChange(status: TaskStatus): HistoryDescription {
    return { icon: STATUS_ICONS[status], text: status === 'open' ? 'set it back to' : 'set it to', status };
}

function describeReassignment({ value: assigneeId, assignee, actorId }: TimelineEntry, viewerId: string): string {
    if (assigneeId === actorId) return 'took it over';
    return `assigned it to ${assigneeId === viewerId ? 'you' : formatShortName(assignee, viewerId)}`;
}

/** Converts "title,notes,dueAt" to "title, notes and due time". */
function formatFieldNames(fieldNames: string): string {
    const labels = fieldNames.split(',').map((name) => FIELD_LABELS[name] ?? name);
    return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
}
