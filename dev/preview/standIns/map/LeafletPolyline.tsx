import { useEffect, useEffectEvent } from 'react';

import Leaflet from 'leaflet';

import type { MapPolylineProps } from '@platform/map';

import { useLeafletMap } from './leafletMap';

const OVERLAY_PANE_Z_INDEX = 400;

/** Returns the name of the pane for zIndex, because Leaflet stacks the lines of one pane in order of insertion. */
function ensurePane(map: Leaflet.Map, zIndex: number): string {
    const name = `lines-${zIndex}`;
    if (!map.getPane(name)) map.createPane(name).style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
    return name;
}

export default function LeafletPolyline(props: MapPolylineProps): null {
    const { coordinates, color, width, zIndex, accessibilityLabel, onPress } = props;
    const map = useLeafletMap();
    const isTappable = onPress !== undefined;
    const handleClick = useEffectEvent(() => onPress?.());

    useEffect(() => {
        if (coordinates.length < 2) return;
        const line = Leaflet.polyline(coordinates, {
            color,
            weight: width,
            pane: ensurePane(map, zIndex),
            interactive: isTappable,
            bubblingMouseEvents: false,
        });
        line.on('click', () => handleClick()).addTo(map);
        if (accessibilityLabel) {
            line.getElement()?.setAttribute('role', isTappable ? 'button' : 'img');
            line.getElement()?.setAttribute('aria-label', accessibilityLabel);
        }
        return () => void line.remove();
    }, [map, coordinates, color, width, zIndex, accessibilityLabel, isTappable]);

    return null;
}
