import type { TaskEvent } from '@api/schema';

import { type DeliveryState, getDeliveryState } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import { isPhotoUpload } from '../photos/pendingPhotos';
import { type EditChange, isTaskChangeItem, type TaskChange } from './taskChange';

/** An event of the server, or one that the phone expects from a change of its own. */
export interface TimelineEntry extends Omit<TaskEvent, 'seq' | 'taskId' | 'task'> {
    deliveryState?: DeliveryState;
}

type EntryContent = Omit<TimelineEntry, 'actorId' | 'actor'>;

/** Returns the entries that the server writes for change. */
export function buildChangeEntries(change: TaskChange, actorId: string): TimelineEntry[] {
    return buildEntryContents(change).map((content) => ({ ...content, actorId, actor: null }));
}

export function buildPhotoEntry(photoId: string, at: string, actorId: string): TimelineEntry {
    return { id: photoId, kind: 'photo', value: photoId, at, actorId, actor: null };
}

/** Returns the entries of a task's unsent change or photo. */
export function buildPendingEntries(item: OutboxItem): TimelineEntry[] {
    const deliveryState = getDeliveryState(item);
    if (isPhotoUpload(item)) {
        return [{ ...buildPhotoEntry(item.payload.photo.id, item.createdAt, item.userId), deliveryState }];
    }
    const entries = isTaskChangeItem(item) ? buildChangeEntries(item.payload, item.userId) : [];
    return entries.map((entry) => ({ ...entry, deliveryState }));
}

function buildEntryContents(change: TaskChange): EntryContent[] {
    switch (change.type) {
        case 'create':
            return [{ id: change.task.id, kind: 'created', value: '', at: change.task.createdAt }];
        case 'edit':
            return buildEditContents(change);
        case 'event':
            return [change.event];
    }
}

function buildEditContents({ changedFields, updatedAt: at }: EditChange): EntryContent[] {
    const { assigneeId, assignee, ...otherFields } = changedFields;
    const fieldNames = Object.keys(otherFields).join(',');
    const contents: EntryContent[] = [];
    if (fieldNames) contents.push({ id: `edited/${at}`, kind: 'edited', value: fieldNames, at });
    if (assigneeId && assignee) {
        contents.push({ id: `reassigned/${at}`, kind: 'reassigned', value: assigneeId, assignee, at });
    }
    return contents;
}

/** Returns a key that a local entry shares with its stored event. The server generates the ids of some kinds. */
function getIdentityKey({ id, kind, value, actorId, at }: TimelineEntry): string {
    switch (kind) {
        case 'created':
        case 'photo':
            return `${kind}/${value}`;
        case 'edited':
        case 'reassigned':
            return `${kind}/${actorId}/${Date.parse(at)}`;
        default:
            return id;
    }
}

/** Appends the localEntries that storedEntries lacks. An event can arrive before the reply to its own request. */
export function appendLocalEntries(storedEntries: TimelineEntry[], localEntries: TimelineEntry[]): TimelineEntry[] {
    const storedKeys = new Set(storedEntries.map(getIdentityKey));
    return [...storedEntries, ...localEntries.filter((entry) => !storedKeys.has(getIdentityKey(entry)))];
}
