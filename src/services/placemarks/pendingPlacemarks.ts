import type { Placemark } from '@api/schema';

import { getDeliveryStates } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import type { LocalPlacemark } from './localPlacemark';
import type { PlacemarkCommands } from './placemarkCommands';

/** Returns the placemarks as they will be once items are sent. A placemark without items keeps its identity. */
export function applyPendingChanges(
    storedPlacemarks: Record<string, Placemark>,
    items: OutboxItem[],
    commands: PlacemarkCommands,
): Record<string, LocalPlacemark> {
    const placemarks: Record<string, LocalPlacemark> = { ...storedPlacemarks };
    const deliveryStates = getDeliveryStates(items);
    for (const item of items) {
        const id = item.recordId;
        const placemark = applyItem(placemarks[id], item, commands);
        if (placemark) placemarks[id] = { ...placemark, deliveryState: deliveryStates.get(id) };
        else delete placemarks[id];
    }
    return placemarks;
}

function applyItem(
    placemark: Placemark | undefined,
    item: OutboxItem,
    commands: PlacemarkCommands,
): Placemark | undefined {
    if (!placemark) return commands.create.matchesItem(item) ? item.payload : undefined;
    if (commands.edit.matchesItem(item)) {
        const { baseUpdatedAt: _baseUpdatedAt, ...changes } = item.payload.update;
        return { ...placemark, ...changes };
    }
    // A refused share or deletion must not look as if it had taken effect.
    if (item.failureText !== null) return placemark;
    if (commands.share.matchesItem(item)) {
        const sharedFriendIds = [...new Set([...placemark.sharedFriendIds, item.payload.userId])];
        return { ...placemark, visibility: 'farmAndFriends', sharedFriendIds };
    }
    return commands.delete.matchesItem(item) ? undefined : placemark;
}
