import { useEffect, useEffectEvent } from 'react';

import { useStore } from 'zustand';

import type { LocalPhoto } from '@services/photos/photo';
import type { PhotoOrigin } from '@services/photos/photoPicker';

import { useAction } from './useAction';
import { useServices } from './useServices';

export interface PhotoPickerOptions {
    /** Identifies the form across restarts of the app, such as "task/<id>". */
    pickerKey: string;
    /** Receives at least one photo. It also runs on mount if the system ended the app while this picker was open. */
    onPick(photos: LocalPhoto[]): unknown;
}

interface PhotoPickerControl {
    /** Never rejects: a failure, also one of onPick, is shown as a notice. */
    pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<void>;
    isPicking: boolean;
}

const ERROR_TEXTS = { internal: 'The photo could not be added, try again' };

export function usePhotoPicker({ pickerKey, onPick }: PhotoPickerOptions): PhotoPickerControl {
    const { photos } = useServices();
    const { runAction: deliverPhotos, isRunning } = useAction(async (getPhotos: () => Promise<LocalPhoto[]>) => {
        const pickedPhotos = await getPhotos();
        if (pickedPhotos.length > 0) await onPick(pickedPhotos);
    }, ERROR_TEXTS);
    const hasRecoveredPhotos = useStore(photos.pickerStore, ({ recovery }) => recovery?.pickerKey === pickerKey);
    const deliverRecoveredPhotos = useEffectEvent(() =>
        deliverPhotos(async () => photos.takeRecoveredPhotos(pickerKey)),
    );

    useEffect(() => {
        if (hasRecoveredPhotos) void deliverRecoveredPhotos();
    }, [hasRecoveredPhotos]);

    return {
        pickPhotos: (origin, maxCount) => deliverPhotos(() => photos.pickPhotos({ origin, maxCount, pickerKey })),
        isPicking: isRunning,
    };
}
