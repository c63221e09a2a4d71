import { useStore } from 'zustand';

import type { MapLayer } from '@platform/map';
import type { MapSelection } from '@services/map/mapService';

import { useServices } from './useServices';

export function useMapLayer(): MapLayer {
    return useStore(useServices().map.layerStore, (state) => state.layer);
}

/** Returns the id of the selected item if it is of this kind. */
export function useSelectedMapItemId(kind: MapSelection['kind']): string | null {
    return useStore(useServices().map.store, ({ selection }) => (selection?.kind === kind ? selection.id : null));
}
