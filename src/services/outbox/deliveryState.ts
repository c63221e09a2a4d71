import type { OutboxItem } from './outboxItem';

export type DeliveryState = 'pending' | 'failed';

/** Returns the state of each record that has items: "failed" if any of them was refused. */
export function getDeliveryStates(items: OutboxItem[]): Map<string, DeliveryState> {
    const statesByRecordId = new Map<string, DeliveryState>();
    for (const item of items) {
        if (statesByRecordId.get(item.recordId) !== 'failed')
            statesByRecordId.set(item.recordId, getDeliveryState(item));
    }
    return statesByRecordId;
}

export function getDeliveryState(item: OutboxItem): DeliveryState {
    return item.failureText === null ? 'pending' : 'failed';
}
