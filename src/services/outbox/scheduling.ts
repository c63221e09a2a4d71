import type { OutboxItem, QueueName } from './outboxItem';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
export const MAX_RETRY_DELAY_MS = 600_000;

export function getRetryDelayMs(failedAttempts: number): number {
    return INITIAL_RETRY_DELAYS_MS[failedAttempts - 1] ?? MAX_RETRY_DELAY_MS;
}

export function getDueTimeMs(item: OutboxItem): number {
    return Math.max(item.nextAttemptAtMs, item.heldUntilMs);
}

function dependsOnRecords(item: OutboxItem, recordIds: Set<string>): boolean {
    return recordIds.has(item.recordId) || (item.referencedIds ?? []).some((id) => recordIds.has(id));
}

/** Returns the items that will be sent without the user's help: those that neither failed nor wait for one that did. */
export function selectDeliverableItems(items: OutboxItem[]): OutboxItem[] {
    const blockedRecordIds = new Set<string>();
    const deliverableItems: OutboxItem[] = [];
    for (const item of items) {
        if (item.failureText !== null || dependsOnRecords(item, blockedRecordIds)) blockedRecordIds.add(item.recordId);
        else deliverableItems.push(item);
    }
    return deliverableItems;
}

/** Returns the first item of queue that is due and waits for no other item. items must be in sequence order. */
export function findSendableItem(items: OutboxItem[], queue: QueueName, nowMs: number): OutboxItem | undefined {
    const pendingRecordIds = new Set<string>();
    const pendingOrderKeys = new Set<string | undefined>();
    for (const item of selectDeliverableItems(items)) {
        const isWaiting = dependsOnRecords(item, pendingRecordIds) || pendingOrderKeys.has(item.orderKey);
        if (item.queue === queue && !isWaiting) {
            if (getDueTimeMs(item) <= nowMs) return item;
            if (item.blocksQueue) return undefined;
        }
        pendingRecordIds.add(item.recordId);
        if (item.orderKey) pendingOrderKeys.add(item.orderKey);
    }
    return undefined;
}

/** Returns the item with itemId and the later items that cannot be sent without it. */
export function collectDependentItems(items: OutboxItem[], itemId: string): OutboxItem[] {
    const missingRecordIds = new Set<string>();
    const dependentItems: OutboxItem[] = [];
    for (const item of items) {
        if (item.id !== itemId && !dependsOnRecords(item, missingRecordIds)) continue;
        dependentItems.push(item);
        if (item.createsRecord) missingRecordIds.add(item.recordId);
    }
    return dependentItems;
}
