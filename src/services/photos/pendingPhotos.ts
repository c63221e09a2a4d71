import { getDeliveryState } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import type { DeletionPayload, OwnerPhoto, UploadPayload } from './photo';

export const UPLOAD_ENTITY = 'photo.upload';
export const DELETION_ENTITY = 'photo.delete';

export function isPhotoUpload(item: OutboxItem): item is OutboxItem<UploadPayload> {
    return item.entity === UPLOAD_ENTITY;
}

function isPhotoDeletion(item: OutboxItem): item is OutboxItem<DeletionPayload> {
    return item.entity === DELETION_ENTITY;
}

/** Returns the owner's stored photos followed by its unsent ones, without those whose deletion is unsent. */
export function applyPendingPhotos(ownerId: string, storedPhotos: OwnerPhoto[], items: OutboxItem[]): OwnerPhoto[] {
    const ownerItems = items.filter(({ recordId }) => recordId === ownerId);
    if (ownerItems.length === 0) return storedPhotos;
    const deletedIds = new Set(ownerItems.filter(isPhotoDeletion).map(({ payload }) => payload.photoId));
    const unsentPhotos = ownerItems
        .filter(isPhotoUpload)
        .filter(({ payload }) => !storedPhotos.some(({ id }) => id === payload.photo.id))
        .map((item) => ({
            ...item.payload.photo,
            createdAt: item.createdAt,
            deliveryState: getDeliveryState(item),
            outboxItemId: item.id,
        }));
    return [...storedPhotos, ...unsentPhotos].filter(({ id }) => !deletedIds.has(id));
}
