import type { OutboxItem, QueueName } from './outboxItem';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
export const MAX_RETRY_DELAY_MS = 600_000;

export function getRetryDelayMs(failedAttempts: number): number {
    return INITIAL_RETRY_DELAYS_MS[failedAttempts - 1] ?? MAX_RETRY_DELAY_MS;
}

export function getDueTimeMs(item: OutboxItem): number {
    return Math.max(item.nextAttemptAtMs, item.heldUntilMs);
}

/** A set of earlier items, which tells whether a later item depends on any of them. */
interface Predecessors {
    addItem(item: OutboxItem): void;
    blocksItem(item: OutboxItem): boolean;
}

function createPredecessors(): Predecessors {
    const recordIds = new Set<string>();
    const changedRecordIds = new Set<string>();
    return {
        addItem({ recordId, queue }) {
            recordIds.add(recordId);
            // A reference needs the record but not its photos, whose upload can be slow or refused.
            if (queue !== 'photos') changedRecordIds.add(recordId);
        },
        blocksItem: ({ recordId, referencedIds = [] }) =>
            recordIds.has(recordId) || referencedIds.some((id) => changedRecordIds.has(id)),
    };
}

/** Returns the items that will be sent without the user's help: those that neither failed nor wait for one that did. */
export function selectDeliverableItems(items: OutboxItem[]): OutboxItem[] {
    const blockedItems = createPredecessors();
    const deliverableItems: OutboxItem[] = [];
    for (const item of items) {
        if (item.failureText !== null || blockedItems.blocksItem(item)) blockedItems.addItem(item);
        else deliverableItems.push(item);
    }
    return deliverableItems;
}

/** Returns the first item of queue that is due and waits for no other item. items must be in sequence order. */
export function findSendableItem(items: OutboxItem[], queue: QueueName, nowMs: number): OutboxItem | undefined {
    const pendingItems = createPredecessors();
    const pendingOrderKeys = new Set<string | undefined>();
    for (const item of selectDeliverableItems(items)) {
        const isWaiting = pendingItems.blocksItem(item) || pendingOrderKeys.has(item.orderKey);
        if (item.queue === queue && !isWaiting) {
            if (getDueTimeMs(item) <= nowMs) return item;
            if (item.blocksQueue) return undefined;
        }
        pendingItems.addItem(item);
        if (item.orderKey) pendingOrderKeys.add(item.orderKey);
    }
    return undefined;
}

/** Returns the item with itemId and the later items that cannot be sent without it. */
export function collectDependentItems(items: OutboxItem[], itemId: string): OutboxItem[] {
    const creationItems = createPredecessors();
    const dependentItems: OutboxItem[] = [];
    for (const item of items) {
        if (item.id !== itemId && !creationItems.blocksItem(item)) continue;
        dependentItems.push(item);
        if (item.createsRecord) creationItems.addItem(item);
    }
    return dependentItems;
}
