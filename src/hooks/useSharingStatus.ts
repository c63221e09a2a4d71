import { useStore } from 'zustand';

import { findLocationProblem, type LocationProblem } from '@services/location/locationProblem';

import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

interface SharingStatus {
    isSharingOn: boolean;
    /** True if the switch is on, but problem keeps new fixes from reaching the team. */
    isInterrupted: boolean;
    problem: LocationProblem | null;
}

export function useSharingStatus(): SharingStatus {
    const { location } = useServices();
    const isSharingOn = useStore(location.sharingStore, (state) => state.isSharingOn);
    const access = useStore(location.accessStore, (state) => state.access);
    const hasWeakSignal = useStore(location.positionStore, (state) => state.hasWeakSignal);
    const isOffline = useIsOffline();
    const problem = findLocationProblem({ access, isSharingOn, isOffline, hasWeakSignal });
    return { isSharingOn, problem, isInterrupted: isSharingOn && problem !== null && problem !== 'foregroundOnly' };
}
