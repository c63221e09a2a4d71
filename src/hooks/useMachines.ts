import { useStore } from 'zustand';

import type { LocalMachine } from '@services/machines/pendingMachines';

import { useServices } from './useServices';

/** Returns the farm's machines, including archived ones, ordered by name and with unsent changes applied. */
export function useMachines(): LocalMachine[] {
    return useStore(useServices().machines.store, (state) => state.machines);
}

export function useMachine(id: string | null | undefined): LocalMachine | undefined {
    return useMachines().find((machine) => machine.id === id);
}
