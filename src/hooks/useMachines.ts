import { useMemo } from 'react';

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MachineView } from '@services/machines/machineService';

import { useRecords } from './useCollection';
import { useServices } from './useServices';

/** Returns the farm's machines, including archived ones, ordered by name and with unsent changes applied. */
export function useMachines(): MachineView[] {
    const { machines, outbox } = useServices();
    const records = useRecords(machines.collection);
    const items = useStore(
        outbox.store,
        useShallow((state) => state.items.filter(machines.isMachineItem)),
    );
    return useMemo(() => machines.applyPendingChanges(records, items), [machines, records, items]);
}

export function useMachine(id: string | null | undefined): MachineView | undefined {
    return useMachines().find((machine) => machine.id === id);
}
