import { hasErrorCode } from '@api/errors';
import { readResponse } from '@api/httpClient';
import type { Machine, MachineUpdate } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import { type DeliveryState, getDeliveryStates } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';

export type MachineFields = Pick<Machine, 'name' | 'kind' | 'colour'>;

/** A machine with the user's unsent changes applied. */
export interface MachineView extends Machine {
    deliveryState?: DeliveryState;
}

export interface MachineService {
    collection: CachedCollection<Machine>;
    /** Resolves to the new machine's id once the change is stored. */
    createMachine(fields: MachineFields): Promise<string>;
    /** Sends those of fields that differ from machine, which is the version that the user saw. */
    updateMachine(machine: Machine, fields: Partial<MachineFields & Pick<Machine, 'archived'>>): Promise<void>;
    isMachineItem(item: OutboxItem): boolean;
    /** Returns machines with items applied, ordered by name. */
    applyPendingChanges(machines: Machine[], items: OutboxItem[]): MachineView[];
}

interface Dependencies extends CoreServices {
    notifications: NotificationService;
}

export function createMachineService(dependencies: Dependencies): MachineService {
    const { api, clock, notifications, outbox, platform, profile, sync } = dependencies;
    const collection = createCachedCollection<Machine>(dependencies, {
        name: 'machines',
        requiresFarm: true,
        getId: (machine) => machine.id,
        fetchPage: ({ farmId, headers }) =>
            api.GET('/farms/{farmId}/machines', { params: { path: { farmId } }, headers }),
    });

    const createCommand = outbox.defineCommand<Omit<Machine, 'archived'>>({
        entity: 'machine.create',
        queue: 'commands',
        errorTexts: { forbidden: 'Only an admin can add machines' },
        describePayload: ({ name }) => ({ title: 'New machine', text: name }),
        async sendPayload({ farmId, ...body }) {
            const params = { path: { farmId } };
            collection.putRecord(await readResponse(api.POST('/farms/{farmId}/machines', { params, body })));
        },
    });

    const updateCommand = outbox.defineCommand<{ id: string; name: string; update: MachineUpdate }>({
        entity: 'machine.update',
        queue: 'commands',
        errorTexts: {
            forbidden: 'Only an admin can change machines',
            machine_in_use: 'A machine cannot be archived while someone is driving it',
        },
        describePayload: ({ name, update }) => ({
            title: update.archived ? 'Archived machine' : 'Changed machine',
            text: name,
        }),
        async sendPayload({ id, name, update }) {
            const showConflict = (text: string): Promise<void> =>
                notifications.alertUser({ kind: 'info', title: `Someone else also changed “${name}”`, text });
            try {
                const request = api.PATCH('/machines/{id}', { params: { path: { id } }, body: update });
                const { overwroteChange, ...machine } = await readResponse(request);
                collection.putRecord(machine);
                if (overwroteChange) await showConflict('Your change was newer and has been saved.');
            } catch (error) {
                if (!hasErrorCode(error, 'edit_conflict')) throw error;
                await sync.refreshCollection('machines');
                await showConflict('Their change was newer and has been kept.');
            }
        },
    });

    return {
        collection,
        async createMachine(fields) {
            const farmId = profile.getFarmId();
            if (!farmId) throw new Error('Cannot create a machine without a farm');
            const id = platform.device.generateId();
            const payload = { ...fields, id, farmId, updatedAt: clock.getTimestamp() };
            await createCommand.enqueueItem(payload, { recordId: id, createsRecord: true });
            return id;
        },
        async updateMachine(machine, fields) {
            const changes = Object.entries(fields).filter(([key, value]) => machine[key as keyof Machine] !== value);
            if (changes.length === 0) return;
            const { id, name, updatedAt: baseUpdatedAt } = { ...machine, ...fields };
            const update = { ...Object.fromEntries(changes), updatedAt: clock.getTimestamp(), baseUpdatedAt };
            await updateCommand.enqueueItem({ id, name, update }, { recordId: id });
        },
        isMachineItem: (item) => [createCommand, updateCommand].some((command) => command.matchesItem(item)),
        applyPendingChanges(machines, items) {
            const viewsById = new Map<string, MachineView>(machines.map((machine) => [machine.id, machine]));
            const deliveryStates = getDeliveryStates(items);
            for (const item of items) {
                const view = viewsById.get(item.recordId);
                const deliveryState = deliveryStates.get(item.recordId);
                if (createCommand.matchesItem(item)) {
                    viewsById.set(item.recordId, { ...item.payload, archived: false, deliveryState });
                } else if (view && updateCommand.matchesItem(item)) {
                    const changes = item.failureText === null ? item.payload.update : {};
                    viewsById.set(item.recordId, { ...view, ...changes, deliveryState });
                }
            }
            return [...viewsById.values()].sort((left, right) =>
                left.name.localeCompare(right.name, undefined, { numeric: true }),
            );
        },
    };
}
