import type { Photo, PhotoOwnerType } from '@api/schema';

import type { DeliveryState } from '../outbox/deliveryState';

/** A picked photo whose file is on this phone. It can be stored in a draft. */
export type LocalPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

export interface PhotoOwner {
    ownerType: PhotoOwnerType;
    ownerId: string;
}

/** A photo of a record, stored on the server or still in the outbox. */
export interface OwnerPhoto extends Pick<Photo, 'id' | 'width' | 'height' | 'createdAt'> {
    deliveryState?: DeliveryState;
    outboxItemId?: string;
}

/** An upload or deletion that the server has confirmed. */
export interface PhotoChange extends PhotoOwner {
    photoId: string;
    /** null for a deletion. */
    photo: Photo | null;
}

export interface UploadPayload extends PhotoOwner {
    photo: LocalPhoto;
}

export interface DeletionPayload extends PhotoOwner {
    photoId: string;
}
