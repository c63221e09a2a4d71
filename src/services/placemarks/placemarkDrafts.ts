import type { Placemark } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { PhotoService } from '../photos/photoService';
import type { PlacemarkFormValues } from './placemarkForm';

export interface PlacemarkDraft {
    id: string;
    /** The version that the editor opened, or null for a new placemark. */
    base: Placemark | null;
    values: PlacemarkFormValues;
}

/** Keeps the editor's content in storage, because Android can destroy the app while the photo picker is open. */
export interface PlacemarkDrafts {
    getDraft(): PlacemarkDraft | null;
    setDraft(draft: PlacemarkDraft): void;
    /** Does nothing if the stored draft belongs to another placemark. */
    clearDraft(id: string): void;
}

type Dependencies = Pick<CoreServices, 'cache'> & { photos: PhotoService };

export function createPlacemarkDrafts({ cache, photos }: Dependencies): PlacemarkDrafts {
    const store = cache.createStore<{ draft: PlacemarkDraft | null }>('placemarkDraft', { draft: null });
    const getDraft = (): PlacemarkDraft | null => store.getState().draft;

    photos.addDraftSource(() => getDraft()?.values.addedPhotos.map(({ id }) => id) ?? []);

    return {
        getDraft,
        setDraft: (draft) => store.setState({ draft }),
        clearDraft(id) {
            if (getDraft()?.id === id) store.setState({ draft: null });
        },
    };
}
