import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import Leaflet from 'leaflet';

import type { MapMarkerProps } from '@platform/map';

import { useLeafletMap } from './leafletMap';

// Leaflet adds a marker's vertical pixel position to its z-index.
const Z_INDEX_SCALE = 10_000;

export default function LeafletMarker(props: MapMarkerProps): ReactElement {
    const { position, width, height, anchor, accessibilityLabel, zIndex = 0, onPress, children } = props;
    const map = useLeafletMap();
    const [element] = useState(() => document.createElement('div'));
    const [marker] = useState(() => {
        const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
        // A click that no layer listens to counts as a click on the map.
        return Leaflet.marker(position, { icon, keyboard: false }).on('click', () => undefined);
    });

    useEffect(() => {
        marker.addTo(map);
        return () => void marker.remove();
    }, [map, marker]);

    useEffect(() => {
        marker.setLatLng(position).setZIndexOffset(zIndex * Z_INDEX_SCALE);
    }, [marker, position, zIndex]);

    const Tag = onPress ? 'button' : 'div';
    return createPortal(
        <Tag
            className='preview-map-marker'
            role={onPress ? undefined : 'img'}
            aria-label={accessibilityLabel}
            data-lat={position.lat}
            data-lng={position.lng}
            style={{ width, height, left: -anchor.x * width, top: -anchor.y * height }}
            onClick={() => onPress?.()}
        >
            {children}
        </Tag>,
        element,
    );
}
