import { useEffect, useState } from 'react';

import type { ImageProps, ImageSource } from 'expo-image';

import type { PhotoSize } from '@api/schema';

import { usePhotoSource } from './usePhotoSource';
import { useServices } from './useServices';

interface PhotoLoader {
    /** The caller unmounts its image while this is "failed", so that a retry requests the photo again. */
    status: 'loading' | 'loaded' | 'failed';
    /** Width divided by height, once the photo is loaded. */
    aspectRatio: number | undefined;
    imageProps: Pick<ImageProps, 'source' | 'onLoad' | 'onError'>;
    retryLoad(): void;
}

/** Tracks the loading of a photo, and repeats a failed load when the connection returns. */
export function usePhotoLoader(photoId: string, size: PhotoSize): PhotoLoader {
    const { lifecycle } = useServices();
    const source = usePhotoSource(photoId, size);
    const [loadedPhoto, setLoadedPhoto] = useState<{ photoId: string; aspectRatio: number }>();
    const [failedSource, setFailedSource] = useState<ImageSource>();
    const aspectRatio = loadedPhoto?.photoId === photoId ? loadedPhoto.aspectRatio : undefined;
    const progress = aspectRatio === undefined ? 'loading' : 'loaded';

    useEffect(() => lifecycle.connected.addListener(() => setFailedSource(undefined)), [lifecycle]);

    return {
        status: failedSource === source ? 'failed' : progress,
        aspectRatio,
        imageProps: {
            source,
            onLoad: ({ source: { width, height } }) => setLoadedPhoto({ photoId, aspectRatio: width / height }),
            onError: () => setFailedSource(source),
        },
        retryLoad: () => setFailedSource(undefined),
    };
}
