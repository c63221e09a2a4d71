import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Placemark } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import { getChangeTimestamp } from '../outbox/edits';
import type { PhotoService } from '../photos/photoService';
import { getPerson } from '../session/profileService';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';
import { getChangedFields } from './changedFields';
import type { LocalPlacemark, PlacemarkFields } from './localPlacemark';
import { applyPendingChanges } from './pendingPlacemarks';
import { definePlacemarkCommands } from './placemarkCommands';
import { createPlacemarkDrafts, type PlacemarkDrafts } from './placemarkDrafts';
import { synchronizePhotos } from './placemarkPhotos';

/** The placemarks that the user may see. Each change resolves once it is stored in the outbox. */
export interface PlacemarkService {
    /** What the server has confirmed. */
    collection: CachedCollection<Placemark>;
    /** The collection with pending changes applied. Outbox items of other records do not change it. */
    store: StoreApi<{ placemarksById: Record<string, LocalPlacemark> }>;
    drafts: PlacemarkDrafts;
    createPlacemark(id: string, fields: PlacemarkFields): Promise<void>;
    /** Sends the fields that differ from base, the version that the user saw. */
    editPlacemark(base: Placemark, fields: PlacemarkFields): Promise<void>;
    sharePlacemark(placemark: Placemark, friendUserId: string): Promise<void>;
    deletePlacemark(placemark: Placemark): Promise<void>;
}

interface Dependencies extends CoreServices {
    notifications: NotificationService;
    photos: PhotoService;
}

export function createPlacemarkService(core: Dependencies): PlacemarkService {
    const { api, clock, outbox, profile, socket } = core;
    const collection = createCachedCollection<Placemark>(core, {
        name: 'placemarks',
        getId: (placemark) => placemark.id,
        fetchPage: ({ cursor, headers }) => api.GET('/placemarks', { params: { query: { cursor } }, headers }),
        isOutdated: (incoming, stored) => incoming.revision < stored.revision,
    });
    const commands = definePlacemarkCommands(core, collection);
    const store: PlacemarkService['store'] = createStore(() => ({ placemarksById: {} }));

    function updateStore(): void {
        const { recordsById } = collection.store.getState();
        const placemarksById = applyPendingChanges(recordsById, outbox.store.getState().items, commands);
        if (!isEqual(placemarksById, store.getState().placemarksById)) store.setState({ placemarksById });
    }

    collection.store.subscribe(updateStore);
    outbox.store.subscribe(updateStore);
    synchronizePhotos(core, collection);
    socket.addEventListener('placemark:changed', collection.putRecord);
    socket.addEventListener('placemark:removed', ({ id }) => collection.removeRecord(id));

    return {
        collection,
        store,
        drafts: createPlacemarkDrafts(core),
        async createPlacemark(id, fields) {
            const { user, farm } = profile.store.getState().me ?? {};
            if (!user || !farm) throw new Error(`Cannot create placemark ${id} without a farm`);
            const timestamp = clock.getTimestamp();
            const placemark: Placemark = {
                ...fields,
                id,
                farmId: farm.id,
                farmName: farm.name,
                creatorId: user.id,
                creator: getPerson(user),
                photos: [],
                revision: 0,
                createdAt: timestamp,
                updatedAt: timestamp,
            };
            await commands.create.enqueueItem(placemark, { recordId: id, createsRecord: true });
        },
        async editPlacemark(base, fields) {
            const changes = getChangedFields(base, fields);
            if (Object.keys(changes).length === 0) return;
            const update = { ...changes, updatedAt: getChangeTimestamp(clock, base), baseUpdatedAt: base.updatedAt };
            await commands.edit.enqueueItem({ id: base.id, name: fields.name, update }, { recordId: base.id });
        },
        async sharePlacemark({ id, name }, friendUserId) {
            await commands.share.enqueueItem({ id, name, userId: friendUserId }, { recordId: id });
        },
        async deletePlacemark({ id, name }) {
            await commands.delete.enqueueItem({ id, name }, { recordId: id });
            // The deletion must not wait for an upload or a refused edit. The create stays: a task may reference it.
            await outbox.discardItems(
                (item) => item.recordId === id && !item.createsRecord && !commands.delete.matchesItem(item),
            );
        },
    };
}
