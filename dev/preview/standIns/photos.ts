import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoSource } from '@platform/photos';
import { type Dimensions, JPEG_QUALITY, limitPhotoDimensions } from '@util/photoFormat';

import { deviceStore } from '../deviceStore';
import { openPhotoDialog } from './photosDialog';

async function convertToJpeg(sourceUri: string): Promise<Dimensions & { jpeg: Blob }> {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const { width, height } = limitPhotoDimensions(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return { width, height, jpeg: await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }) };
}

/** IndexedDB stands in for the documents directory, so unsent photos survive a reload. */
export function createPreviewPhotoSource(): PhotoSource {
    const store = createStore('headland-photos', 'files');
    return {
        requestCameraPermission: async () => deviceStore.getState().isCameraAllowed,
        openCamera: () => openPhotoDialog('Camera', 1),
        openGallery: (maxCount) => openPhotoDialog('Gallery', maxCount),
        takePendingUris: async () => [],
        async importFile(sourceUri, photoId) {
            const { jpeg, width, height } = await convertToJpeg(sourceUri);
            await set(photoId, jpeg, store);
            return { id: photoId, uri: URL.createObjectURL(jpeg), width, height };
        },
        listFiles: async () =>
            (await entries<string, Blob>(store)).map(([id, jpeg]) => ({ id, uri: URL.createObjectURL(jpeg) })),
        readFile: async (photoId) => (await get<Blob>(photoId, store)) ?? null,
        deleteFile: (photoId) => del(photoId, store),
        // The browser has no image cache: it downloads a photo whenever one is shown.
        cacheFile: async () => {},
        clearImageCache: async () => {},
    };
}
