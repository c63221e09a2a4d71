import { ConnectionError, describeError, type ErrorTexts, hasErrorCode, isPermanentError } from '@api/errors';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import type { ItemRepository } from './itemRepository';
import { type FailedItem, type OutboxItem, QUEUE_NAMES, type QueueName } from './outboxItem';
import { findSendableItem, getDueTimeMs, getRetryDelayMs, MAX_RETRY_DELAY_MS } from './scheduling';

/** Decides when items are sent and records the outcome of each attempt. */
export interface Dispatcher {
    /** Sends every item that is due, and resolves when all queues are idle. It needs no timer to do so. */
    sendDueItems(): Promise<void>;
    /** Cancels the backoff of every item, then behaves like sendDueItems. */
    retryImmediately(): Promise<void>;
    /** Reports each item that the server refuses. The queue does not wait for the listener. */
    addFailureListener(listener: (item: FailedItem) => void | Promise<void>): Unsubscribe;
    isSending(itemId: string): boolean;
    cancelTimer(): void;
}

interface Dependencies {
    repository: ItemRepository;
    canSend(): boolean;
    sendItem(item: OutboxItem): Promise<void>;
    getErrorTexts(item: OutboxItem): ErrorTexts | undefined;
}

export function createDispatcher({ repository, canSend, sendItem, getErrorTexts }: Dependencies): Dispatcher {
    const attemptsByQueue = new Map<QueueName, { itemId: string; completion: Promise<void> }>();
    const failures = createEmitter<FailedItem>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let immediateRetryCount = 0;

    async function attemptItem(item: OutboxItem): Promise<void> {
        const initialRetryCount = immediateRetryCount;
        try {
            await sendItem(item);
        } catch (error) {
            const attempts = item.attempts + 1;
            // The connection may have returned while this attempt was waiting for its timeout.
            const delayMs = immediateRetryCount === initialRetryCount ? getRetryDelayMs(attempts) : 0;
            const failureText = isPermanentError(error) ? describeError(error, getErrorTexts(item)) : null;
            await repository.updateItems(({ id }) => id === item.id, {
                attempts,
                nextAttemptAtMs: Date.now() + delayMs,
                blocksQueue: error instanceof ConnectionError || hasErrorCode(error, 'rate_limited'),
                failureText,
            });
            const isDiscarded = !repository.getItems().some(({ id }) => id === item.id);
            if (failureText !== null && !isDiscarded) void failures.emitEvent({ ...item, failureText });
        }
    }

    function startAttempts(): void {
        clearTimeout(timer);
        if (!canSend()) return;
        const nowMs = Date.now();
        const items = repository.getItems();
        for (const queue of QUEUE_NAMES.filter((name) => !attemptsByQueue.has(name))) {
            const item = findSendableItem(items, queue, nowMs);
            if (!item) continue;
            const completion = attemptItem(item).then(() => {
                attemptsByQueue.delete(queue);
                startAttempts();
            });
            attemptsByQueue.set(queue, { itemId: item.id, completion });
        }
        const futureTimesMs = items
            .filter((item) => item.failureText === null && getDueTimeMs(item) > nowMs)
            .map(getDueTimeMs);
        if (futureTimesMs.length === 0) return;
        // After the phone's clock is set back, an unbounded delay could overflow and fire in a loop.
        timer = setTimeout(startAttempts, Math.min(Math.min(...futureTimesMs) - nowMs, MAX_RETRY_DELAY_MS));
    }

    async function sendDueItems(): Promise<void> {
        startAttempts();
        while (attemptsByQueue.size > 0) {
            await Promise.all([...attemptsByQueue.values()].map(({ completion }) => completion));
        }
    }

    return {
        sendDueItems,
        addFailureListener: failures.addListener,
        async retryImmediately() {
            immediateRetryCount += 1;
            await repository.updateItems((item) => item.nextAttemptAtMs > 0, { nextAttemptAtMs: 0 });
            await sendDueItems();
        },
        isSending: (itemId) => [...attemptsByQueue.values()].some((attempt) => attempt.itemId === itemId),
        cancelTimer: () => clearTimeout(timer),
    };
}
