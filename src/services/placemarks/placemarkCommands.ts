import { type ErrorTexts, hasErrorCode } from '@api/errors';
import { readDeletionResponse, readResponse } from '@api/httpClient';
import type { Placemark, PlacemarkUpdate } from '@api/schema';
import { joinLines } from '@util/text';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { Command } from '../outbox/command';
import type { CachedCollection } from '../sync/cachedCollection';

interface PlacemarkReference {
    id: string;
    name: string;
}

interface PlacemarkEdit extends PlacemarkReference {
    update: PlacemarkUpdate;
}

export interface PlacemarkCommands {
    /** The payload is the placemark as the app shows it until the server has replied. */
    create: Command<Placemark>;
    edit: Command<PlacemarkEdit>;
    share: Command<PlacemarkReference & { userId: string }>;
    delete: Command<PlacemarkReference>;
}

const ERROR_TEXTS: ErrorTexts = {
    not_found: 'This placemark was deleted',
    forbidden: 'Only an admin or the person who added this placemark can do this',
};

export function definePlacemarkCommands(
    core: CoreServices & { notifications: NotificationService },
    collection: CachedCollection<Placemark>,
): PlacemarkCommands {
    const { api, notifications, outbox } = core;

    async function sendCreation(placemark: Placemark): Promise<void> {
        const { id, farmId, type, name, note, lat, lng, visibility, sharedFriendIds, updatedAt } = placemark;
        const body = { id, type, name, note, lat, lng, visibility, sharedFriendIds, updatedAt };
        collection.putRecord(
            await readResponse(api.POST('/farms/{farmId}/placemarks', { params: { path: { farmId } }, body })),
        );
    }

    async function sendEdit({ id, update }: PlacemarkEdit): Promise<void> {
        const params = { path: { id } };
        try {
            const { overwroteChange, ...placemark } = await readResponse(
                api.PATCH('/placemarks/{id}', { params, body: update }),
            );
            collection.putRecord(placemark);
            if (overwroteChange) await notifications.reportOverwrite(placemark);
        } catch (error) {
            if (!hasErrorCode(error, 'edit_conflict')) throw error;
            const placemark = await readResponse(api.GET('/placemarks/{id}', { params }));
            collection.putRecord(placemark);
            await notifications.reportRejectedEdit(placemark, joinLines(update.name, update.note));
        }
    }

    async function sendDeletion({ id }: PlacemarkReference): Promise<void> {
        await readDeletionResponse(api.DELETE('/placemarks/{id}', { params: { path: { id } } }));
        collection.removeRecord(id);
    }

    return {
        create: outbox.defineCommand({
            entity: 'placemark.create',
            queue: 'commands',
            errorTexts: ERROR_TEXTS,
            sendPayload: sendCreation,
            describePayload: ({ name, note }) => ({ title: 'New placemark', text: joinLines(name, note) }),
        }),
        edit: outbox.defineCommand({
            entity: 'placemark.edit',
            queue: 'commands',
            errorTexts: ERROR_TEXTS,
            sendPayload: sendEdit,
            describePayload: ({ name, update }) => ({ title: 'Edited placemark', text: joinLines(name, update.note) }),
        }),
        share: outbox.defineCommand({
            entity: 'placemark.share',
            queue: 'commands',
            errorTexts: { ...ERROR_TEXTS, not_found: 'The placemark was deleted or the friend was removed' },
            async sendPayload({ id, userId }) {
                const params = { path: { id, userId } };
                collection.putRecord(await readResponse(api.PUT('/placemarks/{id}/shares/{userId}', { params })));
            },
            describePayload: ({ name }) => ({ title: 'Shared placemark', text: name }),
        }),
        delete: outbox.defineCommand({
            entity: 'placemark.delete',
            queue: 'commands',
            errorTexts: ERROR_TEXTS,
            sendPayload: sendDeletion,
            describePayload: ({ name }) => ({ title: 'Deleted placemark', text: name }),
        }),
    };
}
