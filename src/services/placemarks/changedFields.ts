import isEqual from 'fast-deep-equal';

import { pickChangedFields } from '../outbox/edits';
import type { PlacemarkFields } from './localPlacemark';

/** Returns what an edit must send. A position and an audience are each sent whole, so that two edits never mix them. */
export function getChangedFields(base: PlacemarkFields, edited: PlacemarkFields): Partial<PlacemarkFields> {
    const { type, name, note, lat, lng, visibility, sharedFriendIds } = edited;
    const hasSameFriends = isEqual([...sharedFriendIds].sort(), [...base.sharedFriendIds].sort());
    return {
        ...pickChangedFields(base, { type, name, note }),
        ...((lat !== base.lat || lng !== base.lng) && { lat, lng }),
        ...(!hasSameFriends && { visibility, sharedFriendIds }),
    };
}
