import { useMemo } from 'react';

import { useStore } from 'zustand';

import type { LocalPlacemark } from '@services/placemarks/localPlacemark';

import { useServices } from './useServices';

/** Returns every placemark that the user may see, with pending changes applied, in no particular order. */
export function usePlacemarks(): LocalPlacemark[] {
    const placemarksById = useStore(useServices().placemarks.store, (state) => state.placemarksById);
    return useMemo(() => Object.values(placemarksById), [placemarksById]);
}

/** Returns undefined for a placemark that was deleted or that the user may not see. */
export function usePlacemark(id: string | null | undefined): LocalPlacemark | undefined {
    return useStore(useServices().placemarks.store, (state) => (id ? state.placemarksById[id] : undefined));
}
