import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Machine } from '@api/schema';
import { compareNames } from '@util/text';
import { compareTimestamps } from '@util/time';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import { getChangeTimestamp, pickChangedFields } from '../outbox/edits';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';
import { defineMachineCommands } from './machineCommands';
import { applyPendingChanges, type LocalMachine } from './pendingMachines';

export type MachineFields = Pick<Machine, 'name' | 'kind' | 'colour'>;

/** The farm's machines. Each change resolves once it is stored in the outbox. */
export interface MachineService {
    /** What the server has confirmed. */
    collection: CachedCollection<Machine>;
    /** The collection with pending changes applied, ordered by name. */
    store: StoreApi<{ machines: LocalMachine[] }>;
    /** Resolves to the new machine's id. */
    createMachine(fields: MachineFields): Promise<string>;
    /** Sends the fields that differ from base, the version that the user saw. */
    editMachine(base: Machine, fields: Partial<MachineFields & Pick<Machine, 'archived'>>): Promise<void>;
}

interface Dependencies extends CoreServices {
    notifications: NotificationService;
}

export function createMachineService(dependencies: Dependencies): MachineService {
    const { api, clock, outbox, platform, profile } = dependencies;
    const collection = createCachedCollection<Machine>(dependencies, {
        name: 'machines',
        requiresFarm: true,
        getId: (machine) => machine.id,
        fetchPage: ({ farmId, headers }) =>
            api.GET('/farms/{farmId}/machines', { params: { path: { farmId } }, headers }),
        isOutdated: (incoming, stored) => compareTimestamps(incoming.updatedAt, stored.updatedAt) < 0,
    });
    const commands = defineMachineCommands(dependencies, collection);
    const store = createStore<{ machines: LocalMachine[] }>(() => ({ machines: [] }));

    function updateStore(): void {
        const { recordsById } = collection.store.getState();
        const machines = applyPendingChanges(recordsById, outbox.store.getState().items, commands).sort(compareNames);
        if (!isEqual(machines, store.getState().machines)) store.setState({ machines });
    }

    collection.store.subscribe(updateStore);
    outbox.store.subscribe(updateStore);

    return {
        collection,
        store,
        async createMachine(fields) {
            const farmId = profile.getFarmId();
            if (!farmId) throw new Error('Cannot create a machine without a farm');
            const id = platform.device.generateId();
            const payload = { ...fields, id, farmId, updatedAt: clock.getTimestamp() };
            await commands.create.enqueueItem(payload, { recordId: id, createsRecord: true });
            return id;
        },
        async editMachine(base, fields) {
            const changes = pickChangedFields(base, fields);
            if (Object.keys(changes).length === 0) return;
            const { id, name } = { ...base, ...changes };
            const update = { ...changes, updatedAt: getChangeTimestamp(clock, base), baseUpdatedAt: base.updatedAt };
            await commands.edit.enqueueItem({ id, name, update }, { recordId: id });
        },
    };
}
