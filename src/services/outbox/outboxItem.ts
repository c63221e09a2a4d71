export const QUEUE_NAMES = ['commands', 'photos', 'trackBatches'] as const;

/** Each queue sends one item at a time, independently of the others. */
export type QueueName = (typeof QUEUE_NAMES)[number];

/** How an item is ordered relative to others, in any queue. */
export interface ItemRelations {
    /** The item waits for all earlier items with this recordId. A photo uses the id of its owner. */
    recordId: string;
    /** The item also waits for the earlier items of these records, except photo uploads. */
    referencedIds?: string[];
    /** If true, discarding the item also discards the items that belong to or reference its record. */
    createsRecord?: boolean;
    /** The item waits for earlier items with this key, except failed ones: the messages of one conversation. */
    orderKey?: string;
}

/** A change that the server has not confirmed. This is the stored format. */
export interface OutboxItem<Payload = unknown> extends ItemRelations {
    formatVersion: 1;
    id: string;
    sequence: number;
    userId: string;
    entity: string;
    queue: QueueName;
    payload: Payload;
    createdAt: string;
    attempts: number;
    nextAttemptAtMs: number;
    /** The item is not sent before this time, so that the user can undo it. */
    heldUntilMs: number;
    /** True if the last attempt failed for a reason that later items would share, such as no connection. */
    blocksQueue: boolean;
    /** Set when the server refused the item. It then stays until the user retries or discards it. */
    failureText: string | null;
}

export type FailedItem = OutboxItem & { failureText: string };
