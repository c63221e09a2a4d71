import { ApiError } from '@api/errors';
import { readDeletionResponse } from '@api/httpClient';
import { postPhoto } from '@api/postPhoto';
import type { Photo } from '@api/schema';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import { DELETION_ENTITY, isPhotoUpload, UPLOAD_ENTITY } from './pendingPhotos';
import type { DeletionPayload, LocalPhoto, PhotoChange, PhotoOwner, UploadPayload } from './photo';
import type { PhotoFiles } from './photoFiles';

export interface PhotoCommands {
    /** The upload waits for the owner's earlier changes. The photo's file is deleted once it is sent or discarded. */
    enqueueUpload(photo: LocalPhoto, owner: PhotoOwner): Promise<void>;
    /** Removes a photo from a placemark, whether or not its upload has been sent. */
    enqueueDeletion(photoId: string, owner: PhotoOwner): Promise<void>;
    /** The listener updates the owner's cache. It is awaited before the item leaves the outbox. */
    addChangeListener(listener: (change: PhotoChange) => void | Promise<void>): Unsubscribe;
}

type Dependencies = Pick<CoreServices, 'platform' | 'api' | 'createApiClient' | 'outbox'>;

/** Allows for a photo of 1 MB at about 35 kbit/s. */
const UPLOAD_TIMEOUT_MS = 240_000;

export function createPhotoCommands(dependencies: Dependencies, files: PhotoFiles): PhotoCommands {
    const { platform, api, createApiClient, outbox } = dependencies;
    const uploadApi = createApiClient(UPLOAD_TIMEOUT_MS);
    const changes = createEmitter<PhotoChange>();

    async function uploadPhoto({ photo: { id }, ownerType, ownerId }: UploadPayload): Promise<Photo> {
        const file = await platform.photos.readFile(id);
        if (!file) throw new ApiError({ code: 'file_missing', message: `the file of photo ${id} does not exist` });
        return postPhoto(uploadApi, { id, ownerType, ownerId }, file);
    }

    const uploadCommand = outbox.defineCommand<UploadPayload>({
        entity: UPLOAD_ENTITY,
        queue: 'photos',
        async sendPayload(payload) {
            const photo = await uploadPhoto(payload);
            await files.cachePhoto(photo.id);
            await changes.emitEvent({ ...payload, photoId: photo.id, photo });
        },
        describePayload: ({ ownerType }) => ({ title: `Photo for a ${ownerType}` }),
        releasePayload: ({ photo }) => files.deletePhoto(photo.id),
        errorTexts: {
            file_missing: 'The photo is no longer on this phone',
            not_found: 'What this photo belongs to is no longer available to you',
            photo_limit: 'A placemark can have at most 6 photos',
            validation_failed: 'The photo is damaged',
        },
    });

    const deletionCommand = outbox.defineCommand<DeletionPayload>({
        entity: DELETION_ENTITY,
        queue: 'commands',
        async sendPayload(payload) {
            await readDeletionResponse(api.DELETE('/photos/{id}', { params: { path: { id: payload.photoId } } }));
            await changes.emitEvent({ ...payload, photo: null });
        },
        describePayload: ({ ownerType }) => ({ title: `Photo removed from a ${ownerType}` }),
    });

    return {
        addChangeListener: changes.addListener,
        async enqueueUpload({ id, width, height }, { ownerType, ownerId }) {
            await uploadCommand.enqueueItem(
                { photo: { id, width, height }, ownerType, ownerId },
                { recordId: ownerId },
            );
        },
        async enqueueDeletion(photoId, { ownerType, ownerId }) {
            const upload = outbox.store
                .getState()
                .items.filter(isPhotoUpload)
                .find(({ payload }) => payload.photo.id === photoId);
            // The deletion is sent even for a discarded upload, because only the upload's reply may have been lost.
            await deletionCommand.enqueueItem({ photoId, ownerType, ownerId }, { recordId: ownerId });
            if (upload) await outbox.discardItem(upload.id);
        },
    };
}
