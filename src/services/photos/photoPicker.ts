import type { StoreApi } from 'zustand/vanilla';

import { formatCount } from '@util/text';

import type { CoreServices } from '../core/coreServices';
import type { LocalPhoto } from './photo';
import type { PhotoFiles } from './photoFiles';

export type PhotoOrigin = 'camera' | 'gallery';

interface PickRequest {
    origin: PhotoOrigin;
    maxCount: number;
    /** Identifies the form that asks, so that it still gets its photos if the system ends the app meanwhile. */
    pickerKey: string;
}

export interface PhotoPicker {
    store: StoreApi<PickerState>;
    /** Resolves to no photos if the user cancels. Without camera permission it opens the gallery. */
    pickPhotos(request: PickRequest): Promise<LocalPhoto[]>;
    /** Imports the result of a picker during which the system ended the app. */
    recoverPendingPhotos(): Promise<void>;
    /** Returns, once, the recovered photos that were picked for pickerKey. */
    takeRecoveredPhotos(pickerKey: string): LocalPhoto[];
}

interface PickerState {
    /** The request whose picker has not returned. */
    openRequest: PickRequest | null;
    recovery: { pickerKey: string; photos: LocalPhoto[] } | null;
}

type Dependencies = Pick<CoreServices, 'platform' | 'cache' | 'notices'>;

export function createPhotoPicker({ platform, cache, notices }: Dependencies, files: PhotoFiles): PhotoPicker {
    const store = cache.createStore<PickerState>('photoPicker', { openRequest: null, recovery: null });

    async function openPicker({ origin, maxCount }: PickRequest): Promise<string[]> {
        if (origin === 'gallery') return platform.photos.openGallery(maxCount);
        if (await platform.photos.requestCameraPermission()) return platform.photos.openCamera();
        const sourceUris = await platform.photos.openGallery(maxCount);
        // The notice follows the gallery, which would cover it.
        notices.showNotice({
            kind: 'info',
            title: 'Camera access is off',
            text: 'The gallery opened instead.',
            action: { label: 'Settings', onPress: () => void platform.device.openSettings() },
        });
        return sourceUris;
    }

    async function importPhotos(sourceUris: string[], maxCount: number): Promise<LocalPhoto[]> {
        const photos: LocalPhoto[] = [];
        // One at a time, because a decoded camera picture takes tens of megabytes.
        for (const sourceUri of sourceUris.slice(0, maxCount)) {
            try {
                photos.push(await files.importPhoto(sourceUri));
            } catch (error) {
                console.warn('Photo import failed', error);
            }
        }
        if (photos.length < sourceUris.length) {
            notices.showNotice({
                kind: 'error',
                title: `${formatCount(sourceUris.length - photos.length, 'photo')} could not be added`,
                text:
                    photos.length === maxCount
                        ? `There was only room for ${maxCount}.`
                        : 'The file may be damaged, or the phone may be full.',
            });
        }
        return photos;
    }

    return {
        store,
        async pickPhotos(request) {
            if (request.maxCount < 1) return [];
            store.setState({ openRequest: request });
            try {
                // This also stores the draft of the form, in case the system ends the app.
                await cache.flushChanges();
                return await importPhotos(await openPicker(request), request.maxCount);
            } finally {
                store.setState({ openRequest: null });
            }
        },
        async recoverPendingPhotos() {
            const { openRequest } = store.getState();
            if (!openRequest) return;
            const photos = await importPhotos(await platform.photos.takePendingUris(), openRequest.maxCount);
            if (photos.length === 0) return;
            store.setState({ openRequest: null, recovery: { pickerKey: openRequest.pickerKey, photos } });
            notices.showNotice({
                kind: 'info',
                title: 'Your photo was kept',
                text: 'The phone closed the app. Go back to where you were adding the photo.',
            });
        },
        takeRecoveredPhotos(pickerKey) {
            const { recovery } = store.getState();
            if (recovery?.pickerKey !== pickerKey) return [];
            store.setState({ recovery: null });
            return recovery.photos;
        },
    };
}
