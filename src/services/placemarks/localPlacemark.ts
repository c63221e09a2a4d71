import type { Me, Placemark } from '@api/schema';

import type { DeliveryState } from '../outbox/deliveryState';

export const MAX_PLACEMARK_PHOTOS = 6;

/** A placemark with the user's unsent changes applied. */
export interface LocalPlacemark extends Placemark {
    /** Set while the outbox holds a change to the placemark or its photos. */
    deliveryState?: DeliveryState;
}

export type PlacemarkFields = Pick<
    Placemark,
    'type' | 'name' | 'note' | 'lat' | 'lng' | 'visibility' | 'sharedFriendIds'
>;

export function canEditPlacemark(placemark: Placemark, me: Me): boolean {
    return placemark.farmId === me.farm?.id;
}

/** Returns whether the user may delete the placemark and change who sees it. */
export function canManagePlacemark(placemark: Placemark, me: Me): boolean {
    return canEditPlacemark(placemark, me) && (placemark.creatorId === me.user.id || me.membership?.role === 'admin');
}
