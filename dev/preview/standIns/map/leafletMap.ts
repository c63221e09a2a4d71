import { createContext, use } from 'react';

import { Asset } from 'expo-asset';
import Leaflet from 'leaflet';

import type { Coordinates } from '@util/geo';
import type { Camera } from '@util/mapCamera';

import aerialImage from '../../../demo/assets/aerial.jpg';
import demoData from '../../../demo/assets/farm.json';

const LONG_PRESS_DURATION_MS = 500;

export const LeafletMapContext = createContext<Leaflet.Map | null>(null);

export function useLeafletMap(): Leaflet.Map {
    const map = use(LeafletMapContext);
    if (!map) throw new Error('useLeafletMap requires LeafletMapContext');
    return map;
}

/** Makes a held mouse button fire "contextmenu", as a held finger and the right button already do. */
function emulateLongPress(map: Leaflet.Map): void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    map.on('mousedown', ({ latlng, originalEvent }) => {
        if (originalEvent.button === 0)
            timer = setTimeout(() => map.fire('contextmenu', { latlng }), LONG_PRESS_DURATION_MS);
    });
    map.on('mouseup mouseout dragstart unload', () => clearTimeout(timer));
}

/** Creates a map that shows the demo farm's aerial image and loads no tiles. */
export function createLeafletMap(container: HTMLElement, camera: Camera, isInteractive: boolean): Leaflet.Map {
    const map = Leaflet.map(container, {
        ...camera,
        minZoom: 1,
        maxZoom: 21,
        zoomSnap: 0,
        // Leaflet ignores camera moves during its CSS zoom animation.
        zoomAnimation: false,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        keyboard: isInteractive,
    });
    const bounds = demoData.aerialBounds as Leaflet.LatLngBoundsLiteral;
    Leaflet.imageOverlay(Asset.fromModule(aerialImage).uri, bounds, { pane: 'tilePane' }).addTo(map);
    emulateLongPress(map);

    const resizeObserver = new ResizeObserver(() => container.clientWidth > 0 && map.invalidateSize());
    resizeObserver.observe(container);
    return map.on('unload', () => resizeObserver.disconnect());
}

/** Returns the position that is drawn offset points below position at zoom. */
export function offsetPosition(map: Leaflet.Map, position: Coordinates, offset: number, zoom: number): Coordinates {
    const { lat, lng } = map.unproject(map.project(position, zoom).add([0, offset]), zoom);
    return { lat, lng };
}
