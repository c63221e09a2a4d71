import { useMemo } from 'react';

import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';

import type { PhotoSize } from '@api/schema';
import { getImageCacheKey } from '@services/photos/photoFiles';

import { useServices } from './useServices';

/** Returns the photo's local file if it is unsent, and otherwise an authenticated request for it. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource {
    const { credentials, photos, platform } = useServices();
    const { serverUrl } = platform.network;
    const token = useStore(credentials.store, (state) => state.token);
    const localUri = useStore(photos.fileStore, (state) => state.urisById[photoId]);
    return useMemo(() => {
        if (localUri) return { uri: localUri };
        return {
            uri: `${serverUrl}/photos/${photoId}?size=${size}`,
            headers: { Authorization: `Bearer ${token}` },
            cacheKey: getImageCacheKey(photoId, size),
        };
    }, [localUri, photoId, serverUrl, size, token]);
}
