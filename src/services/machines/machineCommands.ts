import { hasErrorCode } from '@api/errors';
import { readResponse } from '@api/httpClient';
import type { Machine, MachineUpdate } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { Command } from '../outbox/command';
import type { CachedCollection } from '../sync/cachedCollection';

interface MachineEdit {
    id: string;
    name: string;
    update: MachineUpdate;
}

export interface MachineCommands {
    create: Command<Omit<Machine, 'archived'>>;
    edit: Command<MachineEdit>;
}

export function defineMachineCommands(
    { api, notifications, outbox, sync }: CoreServices & { notifications: NotificationService },
    collection: CachedCollection<Machine>,
): MachineCommands {
    async function sendEdit({ id, name, update }: MachineEdit): Promise<void> {
        try {
            const { overwroteChange, ...machine } = await readResponse(
                api.PATCH('/machines/{id}', { params: { path: { id } }, body: update }),
            );
            collection.putRecord(machine);
            if (overwroteChange) await notifications.reportOverwrite(machine);
        } catch (error) {
            if (!hasErrorCode(error, 'edit_conflict')) throw error;
            await sync.refreshCollection('machines');
            const machine = collection.store.getState().recordsById[id];
            await notifications.reportRejectedEdit(machine ?? { name }, update.name);
        }
    }

    return {
        create: outbox.defineCommand({
            entity: 'machine.create',
            queue: 'commands',
            errorTexts: { forbidden: 'Only an admin can add machines' },
            async sendPayload({ farmId, ...body }) {
                const params = { path: { farmId } };
                collection.putRecord(await readResponse(api.POST('/farms/{farmId}/machines', { params, body })));
            },
            describePayload: ({ name }) => ({ title: 'New machine', text: name }),
        }),
        edit: outbox.defineCommand({
            entity: 'machine.edit',
            queue: 'commands',
            errorTexts: {
                forbidden: 'Only an admin can change machines',
                machine_in_use: 'A machine cannot be archived while someone is driving it',
            },
            sendPayload: sendEdit,
            describePayload: ({ name, update }) => ({
                title: update.archived ? 'Archived machine' : 'Changed machine',
                text: name,
            }),
        }),
    };
}
