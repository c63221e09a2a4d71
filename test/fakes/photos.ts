import { readDemoPhoto } from '@dev/demo/uploadDemoPhoto';

/** A source URI whose import fails. */
export const DAMAGED_PICTURE_URI = 'gallery://damaged';

function createFile(id: string) {
    return { id, uri: `file:///documents/photos/${id}.jpg` };
}

/** The user takes one picture with the camera, and chooses state.galleryPhotoCount from the gallery. */
export function createFakePhotoSource() {
    const state = {
        isCameraAllowed: true,
        galleryPhotoCount: 1,
        pendingUris: [] as string[],
        openedPickers: [] as ('camera' | 'gallery')[],
        fileIds: new Set<string>(),
        imageCacheKeys: new Set<string>(),
    };
    return {
        state,
        requestCameraPermission: async () => state.isCameraAllowed,
        async openCamera() {
            if (!state.isCameraAllowed) throw new Error('Camera permission is not granted');
            state.openedPickers.push('camera');
            return ['camera://0'];
        },
        async openGallery(maxCount: number) {
            state.openedPickers.push('gallery');
            // The real picker treats a limit of 0 as unlimited.
            const length = Math.min(state.galleryPhotoCount, maxCount || Infinity);
            return Array.from({ length }, (_, index) => `gallery://${index}`);
        },
        takePendingUris: async () => state.pendingUris.splice(0),
        async importFile(sourceUri: string, photoId: string) {
            if (sourceUri === DAMAGED_PICTURE_URI) throw new Error(`Cannot decode ${sourceUri}`);
            state.fileIds.add(photoId);
            return { ...createFile(photoId), width: 800, height: 600 };
        },
        listFiles: async () => [...state.fileIds].map(createFile),
        readFile: async (photoId: string) => (state.fileIds.has(photoId) ? readDemoPhoto('oil-filter.jpg') : null),
        deleteFile: async (photoId: string) => void state.fileIds.delete(photoId),
        cacheFile: async (_photoId: string, cacheKey: string) => void state.imageCacheKeys.add(cacheKey),
        clearImageCache: async () => state.imageCacheKeys.clear(),
    };
}
