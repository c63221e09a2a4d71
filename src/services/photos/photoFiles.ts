import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoSize } from '@api/schema';
import type { AppPlatform } from '@platform/AppPlatform';

import type { LocalPhoto } from './photo';

/** The files of photos that have not been uploaded. */
export interface PhotoFiles {
    store: StoreApi<{ urisById: Partial<Record<string, string>> }>;
    importPhoto(sourceUri: string): Promise<LocalPhoto>;
    /** Never rejects: a file that remains is removed at the next launch. */
    deletePhoto(photoId: string): Promise<void>;
    /** Lets an uploaded photo be shown without downloading it. Never rejects. */
    cachePhoto(photoId: string): Promise<void>;
    /** Deletes every file except those of heldPhotoIds, and loads the URIs of those. */
    retainPhotos(heldPhotoIds: string[]): Promise<void>;
}

const PHOTO_SIZES: PhotoSize[] = ['thumbnail', 'full'];

export function getImageCacheKey(photoId: string, size: PhotoSize): string {
    return `${photoId}-${size}`;
}

export function createPhotoFiles({ photos, device }: Pick<AppPlatform, 'photos' | 'device'>): PhotoFiles {
    const store: PhotoFiles['store'] = createStore(() => ({ urisById: {} }));

    async function deletePhoto(photoId: string): Promise<void> {
        const remainingEntries = Object.entries(store.getState().urisById).filter(([id]) => id !== photoId);
        store.setState({ urisById: Object.fromEntries(remainingEntries) });
        await photos
            .deleteFile(photoId)
            .catch((error: unknown) => console.warn(`Photo ${photoId} was not deleted`, error));
    }

    return {
        store,
        deletePhoto,
        async importPhoto(sourceUri) {
            const { uri, ...photo } = await photos.importFile(sourceUri, device.generateId());
            store.setState(({ urisById }) => ({ urisById: { ...urisById, [photo.id]: uri } }));
            return photo;
        },
        async cachePhoto(photoId) {
            await Promise.allSettled(
                PHOTO_SIZES.map((size) => photos.cacheFile(photoId, getImageCacheKey(photoId, size))),
            );
        },
        async retainPhotos(heldPhotoIds) {
            const files = await photos.listFiles();
            store.setState({ urisById: Object.fromEntries(files.map(({ id, uri }) => [id, uri])) });
            await Promise.all(files.filter(({ id }) => !heldPhotoIds.includes(id)).map(({ id }) => deletePhoto(id)));
        },
    };
}
