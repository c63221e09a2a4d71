import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { LocationReading } from '@platform/location';

import { useServices } from './useServices';

/** Returns the phone's latest reading, and watches it while the caller's screen is focused. It never prompts. */
export function useOwnPosition(): LocationReading | null {
    const { location } = useServices();
    useFocusEffect(useCallback(() => location.watchPosition(), [location]));
    return useStore(location.positionStore, (state) => state.position);
}
