import type { Placemark } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { PhotoService } from '../photos/photoService';
import type { CachedCollection } from '../sync/cachedCollection';

type Dependencies = Pick<CoreServices, 'profile'> & { photos: PhotoService };

/** Puts confirmed uploads and deletions in the collection, and removes the images of revoked shares from the phone. */
export function synchronizePhotos({ photos, profile }: Dependencies, collection: CachedCollection<Placemark>): void {
    photos.addChangeListener(({ ownerType, ownerId, photoId, photo }) => {
        const placemark = collection.store.getState().recordsById[ownerId];
        if (ownerType !== 'placemark' || !placemark) return;
        if (!photo) {
            collection.putRecord({ ...placemark, photos: placemark.photos.filter(({ id }) => id !== photoId) });
        } else if (!placemark.photos.some(({ id }) => id === photoId)) {
            collection.putRecord({ ...placemark, photos: [...placemark.photos, photo] });
        }
    });

    collection.store.subscribe(({ recordsById }, previousState) => {
        const hasLostSharedPhotos = Object.values(previousState.recordsById).some(
            (placemark) =>
                !recordsById[placemark.id] && placemark.photos.length > 0 && placemark.farmId !== profile.getFarmId(),
        );
        if (hasLostSharedPhotos) void photos.clearImageCache();
    });
}
