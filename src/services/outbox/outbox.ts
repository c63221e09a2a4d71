import type { StoreApi } from 'zustand/vanilla';

import { ApiError } from '@api/errors';
import type { KeyValueStorage } from '@platform/storage';

import type { Cache } from '../cache/cache';
import type { Command, CommandDefinition, ItemDescription } from './command';
import { createDispatcher, type Dispatcher } from './dispatcher';
import { createItemRepository, type OutboxState } from './itemRepository';
import type { OutboxItem } from './outboxItem';
import { collectDependentItems } from './scheduling';

/** Stores the user's changes and delivers each one, in order, across restarts and lost connections. */
export interface Outbox extends Pick<Dispatcher, 'sendDueItems' | 'retryImmediately' | 'addFailureListener'> {
    store: StoreApi<OutboxState>;
    defineCommand<Payload>(definition: CommandDefinition<Payload>): Command<Payload>;
    describeItem(item: OutboxItem): ItemDescription;
    restoreItems(): Promise<void>;
    retryItem(itemId: string): Promise<void>;
    /** Removes the item and those that depend on it. Resolves to false if it is being sent or is already gone. */
    discardItem(itemId: string): Promise<boolean>;
    discardItems(isMatch: (item: OutboxItem) => boolean): Promise<void>;
    /** Ends every undo period and sends the items. */
    releaseHeldItems(): Promise<void>;
    stopSending(): void;
}

interface Dependencies {
    storage: KeyValueStorage;
    cache: Pick<Cache, 'flushChanges'>;
    generateId(): string;
    getTimestamp(): string;
    getUserId(): string | null;
    /** The outbox is paused while this returns false. */
    isSignedIn(): boolean;
}

/** Handles an item that another version of the app stored, so that the user can see and discard it. */
const UNKNOWN_COMMAND: CommandDefinition<unknown> = {
    entity: 'unknown',
    queue: 'commands',
    sendPayload: () =>
        Promise.reject(new ApiError({ code: 'unknown_entity', message: 'no command is defined for the entity' })),
    describePayload: () => ({ title: 'Change from another app version' }),
    errorTexts: { unknown_entity: 'Update the app to send this' },
};

export function createOutbox(dependencies: Dependencies): Outbox {
    const { storage, cache, generateId, getTimestamp, getUserId, isSignedIn } = dependencies;
    const definitions = new Map<string, CommandDefinition<unknown>>();
    const repository = createItemRepository(storage);
    let isStopped = false;

    function getDefinition({ entity }: OutboxItem): CommandDefinition<unknown> {
        return definitions.get(entity) ?? UNKNOWN_COMMAND;
    }

    async function removeItems(items: OutboxItem[], precondition?: Promise<void>): Promise<void> {
        await repository.removeItems(items, precondition);
        await Promise.all(items.map((item) => getDefinition(item).releasePayload?.(item.payload)));
    }

    const dispatcher = createDispatcher({
        repository,
        canSend: () => !isStopped && isSignedIn(),
        getErrorTexts: (item) => getDefinition(item).errorTexts,
        async sendItem(item) {
            await getDefinition(item).sendPayload(item.payload);
            // The reply is stored before the item is removed, so that a restart shows the change from one or the other.
            const cacheWrite = cache
                .flushChanges()
                .catch((error: unknown) => console.warn('Cache write failed', error));
            await removeItems([item], cacheWrite);
        },
    });

    function defineCommand<Payload>(definition: CommandDefinition<Payload>): Command<Payload> {
        const { entity, queue } = definition;
        definitions.set(entity, definition);
        return {
            matchesItem: (item): item is OutboxItem<Payload> => item.entity === entity,
            async enqueueItem(payload, { holdMs, ...relations }) {
                const userId = getUserId();
                if (!userId) throw new Error(`Cannot enqueue "${entity}" without a signed-in user`);
                const id = generateId();
                await repository.appendItem({
                    formatVersion: 1,
                    id,
                    userId,
                    entity,
                    queue,
                    payload,
                    ...relations,
                    createdAt: getTimestamp(),
                    attempts: 0,
                    nextAttemptAtMs: 0,
                    heldUntilMs: holdMs ? Date.now() + holdMs : 0,
                    blocksQueue: false,
                    failureText: null,
                });
                void dispatcher.sendDueItems();
                return id;
            },
        };
    }

    return {
        store: repository.store,
        defineCommand,
        describeItem: (item) => getDefinition(item).describePayload(item.payload),
        restoreItems: repository.restoreItems,
        addFailureListener: dispatcher.addFailureListener,
        sendDueItems: dispatcher.sendDueItems,
        retryImmediately: dispatcher.retryImmediately,
        async retryItem(itemId) {
            await repository.updateItems(({ id }) => id === itemId, { failureText: null, attempts: 0 });
            await dispatcher.retryImmediately();
        },
        async discardItem(itemId) {
            const items = collectDependentItems(repository.getItems(), itemId);
            if (items.length === 0 || dispatcher.isSending(itemId)) return false;
            await removeItems(items);
            void dispatcher.sendDueItems();
            return true;
        },
        async discardItems(isMatch) {
            await removeItems(repository.getItems().filter(isMatch));
            void dispatcher.sendDueItems();
        },
        async releaseHeldItems() {
            await repository.updateItems((item) => item.heldUntilMs > 0, { heldUntilMs: 0 });
            await dispatcher.sendDueItems();
        },
        stopSending() {
            isStopped = true;
            dispatcher.cancelTimer();
        },
    };
}
