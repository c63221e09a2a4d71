import { useEffect } from 'react';

import { useStore } from 'zustand';

import type { LocationReading } from '@platform/location';

import { useServices } from './useServices';

/** Returns the phone's latest reading, and watches it while the caller is mounted. It never prompts. */
export function useOwnPosition(): LocationReading | null {
    const { location } = useServices();
    useEffect(() => location.watchPosition(), [location]);
    return useStore(location.positionStore, (state) => state.position);
}
