import type { Machine } from '@api/schema';

import { type DeliveryState, getDeliveryStates } from '../outbox/deliveryState';
import type { OutboxItem } from '../outbox/outboxItem';
import type { MachineCommands } from './machineCommands';

/** A machine with the user's unsent changes applied. */
export interface LocalMachine extends Machine {
    deliveryState?: DeliveryState;
}

/** Returns the machines as they will be once items are sent. A machine without items keeps its identity. */
export function applyPendingChanges(
    storedMachines: Record<string, Machine>,
    items: OutboxItem[],
    commands: MachineCommands,
): LocalMachine[] {
    const machines: Record<string, LocalMachine> = { ...storedMachines };
    const deliveryStates = getDeliveryStates(items);
    for (const item of items) {
        const machine = machines[item.recordId];
        const deliveryState = deliveryStates.get(item.recordId);
        if (commands.create.matchesItem(item)) {
            machines[item.recordId] = { ...item.payload, archived: false, deliveryState };
        } else if (machine && commands.edit.matchesItem(item)) {
            const changes = item.failureText === null ? item.payload.update : {};
            machines[item.recordId] = { ...machine, ...changes, deliveryState };
        }
    }
    return Object.values(machines);
}
