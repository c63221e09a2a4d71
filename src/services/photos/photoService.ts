import type { CoreServices } from '../core/coreServices';
import { isPhotoUpload } from './pendingPhotos';
import { createPhotoCommands, type PhotoCommands } from './photoCommands';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { createPhotoPicker, type PhotoPicker } from './photoPicker';

export interface PhotoService extends PhotoCommands, Pick<PhotoPicker, 'pickPhotos' | 'takeRecoveredPhotos'> {
    fileStore: PhotoFiles['store'];
    pickerStore: PhotoPicker['store'];
    /** Keeps the files of a stored draft across launches. It must be called before the state is restored. */
    addDraftSource(getPhotoIds: () => string[]): void;
    /** Deletes the file of a picked photo, unless it is queued for upload. */
    discardPhoto(photoId: string): Promise<void>;
    /** Removes downloaded photos from the phone, after the user has lost access to some. */
    clearImageCache(): Promise<void>;
}

export function createPhotoService(core: CoreServices): PhotoService {
    const { platform, lifecycle, outbox } = core;
    const files = createPhotoFiles(platform);
    const picker = createPhotoPicker(core, files);
    const draftSources = [() => picker.store.getState().recovery?.photos.map(({ id }) => id) ?? []];

    function getQueuedPhotoIds(): string[] {
        const uploads = outbox.store.getState().items.filter(isPhotoUpload);
        return uploads.map(({ payload }) => payload.photo.id);
    }

    const clearImageCache = (): Promise<void> => platform.photos.clearImageCache();

    lifecycle.restored.addListener(async () => {
        await files.retainPhotos([...getQueuedPhotoIds(), ...draftSources.flatMap((getPhotoIds) => getPhotoIds())]);
    });
    // Android can destroy the activity and keep the process, in which case nothing is restored.
    lifecycle.enteredForeground.addListener(picker.recoverPendingPhotos);
    lifecycle.sessionEnding.addListener(() => files.retainPhotos(getQueuedPhotoIds()));
    lifecycle.sessionEnding.addListener(clearImageCache);
    lifecycle.membershipEnding.addListener(clearImageCache);

    return {
        ...createPhotoCommands(core, files),
        clearImageCache,
        fileStore: files.store,
        pickerStore: picker.store,
        pickPhotos: picker.pickPhotos,
        takeRecoveredPhotos: picker.takeRecoveredPhotos,
        addDraftSource: (getPhotoIds) => void draftSources.push(getPhotoIds),
        async discardPhoto(photoId) {
            if (!getQueuedPhotoIds().includes(photoId)) await files.deletePhoto(photoId);
        },
    };
}
