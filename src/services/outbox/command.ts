import type { ErrorTexts } from '@api/errors';

import type { ItemRelations, OutboxItem, QueueName } from './outboxItem';

/** How an item appears in the list of unsent changes. */
export interface ItemDescription {
    /** What the user did, such as "New task". */
    title: string;
    /** What the user typed, so that it can be copied if the item is never sent. */
    text?: string;
}

/** One kind of change that a feature sends through the outbox. */
export interface CommandDefinition<Payload> {
    /** Identifies stored items, such as "task.create". It must not change once released. */
    entity: string;
    queue: QueueName;
    /**
     * Sends the change and puts the reply in the cache. It may run more than once for an item, so the request must be
     * idempotent. It resolves to remove the item. A permanent ApiError marks the item failed; any other is retried.
     */
    sendPayload(payload: Payload): Promise<void>;
    describePayload(payload: Payload): ItemDescription;
    errorTexts?: ErrorTexts;
    /** Frees what the item held, such as a file, after it was sent or discarded. */
    releasePayload?(payload: Payload): Promise<void>;
}

export interface EnqueueOptions extends ItemRelations {
    /** Delays the first attempt, so that the user can undo the change by discarding the item. */
    holdMs?: number;
}

export interface Command<Payload> {
    /** Resolves to the item's id once it is stored. Rejects if it could not be stored. */
    enqueueItem(payload: Payload, options: EnqueueOptions): Promise<string>;
    matchesItem(item: OutboxItem): item is OutboxItem<Payload>;
}
