import { randomUUID } from 'node:crypto';

import type { Services } from '@services/createServices';

export const UNSENT_PLACEMARK = {
    type: 'hazard' as const,
    name: 'Soft ground by the pond',
    note: 'Keep the trailer on the east side',
    lat: 52,
    lng: 10,
    visibility: 'farm' as const,
    sharedFriendIds: [],
};

/** Puts one item in the outbox. It stays there while the phone is offline. */
export function enqueueChange({ placemarks }: Pick<Services, 'placemarks'>) {
    return placemarks.createPlacemark(randomUUID(), UNSENT_PLACEMARK);
}
