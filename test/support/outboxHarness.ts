import { randomUUID } from 'node:crypto';

import { ApiError } from '@api/errors';
import type { EnqueueOptions } from '@services/outbox/command';
import { createOutbox } from '@services/outbox/outbox';
import { QUEUE_NAMES, type QueueName } from '@services/outbox/outboxItem';

import { createFakeStorage } from '../fakes/storage';

export type OutboxHarness = ReturnType<typeof createOutboxHarness>;

export function createApiError(code: string) {
    return new ApiError({ code, message: code });
}

/** An outbox with one command per queue, whose payload is a name. It requires fake timers. */
export function createOutboxHarness(storedEntries: Iterable<[string, string]> = []) {
    const storage = createFakeStorage(storedEntries);
    const session = { isSignedIn: true };
    const sendPayload = jest.fn(async (_name: string) => {});
    const releasePayload = jest.fn(async (_name: string) => {});
    const flushChanges = jest.fn(async () => {});
    const outbox = createOutbox({
        storage,
        cache: { flushChanges },
        generateId: randomUUID,
        getTimestamp: () => new Date().toISOString(),
        getUserId: () => 'anna',
        isSignedIn: () => session.isSignedIn,
    });
    const commands = new Map(
        QUEUE_NAMES.map((queue) => [
            queue,
            outbox.defineCommand<string>({
                entity: `test.${queue}`,
                queue,
                sendPayload,
                releasePayload,
                describePayload: (title) => ({ title }),
            }),
        ]),
    );
    const getItems = () => outbox.store.getState().items;
    return {
        outbox,
        storage,
        session,
        sendPayload,
        releasePayload,
        flushChanges,
        getItems,
        getQueuedNames: () => getItems().map(({ payload }) => payload),
        getAttemptedNames: () => sendPayload.mock.calls.map(([name]) => name),
        /** Enqueues an item, by default of a record of its own, and lets any attempt start. */
        async enqueueItem(
            name: string,
            { queue = 'commands', ...options }: Partial<EnqueueOptions> & { queue?: QueueName } = {},
        ) {
            const itemId = await commands.get(queue)!.enqueueItem(name, { recordId: name, ...options });
            await jest.advanceTimersByTimeAsync(0);
            return itemId;
        },
    };
}

/** Kills the outbox and returns a new one that has restored what had reached the storage. It has sent nothing yet. */
export async function restartOutbox({ outbox, storage }: OutboxHarness) {
    outbox.stopSending();
    const harness = createOutboxHarness(storage.values);
    await harness.outbox.restoreItems();
    return harness;
}
