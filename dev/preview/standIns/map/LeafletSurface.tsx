import 'leaflet/dist/leaflet.css';
import './map.css';

import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type Leaflet from 'leaflet';

import { getCenterOffset, type MapSurfaceProps } from '@platform/map';
import type { Coordinates } from '@util/geo';

import LeafletClusters from './LeafletClusters';
import { createLeafletMap, LeafletMapContext, offsetPosition } from './leafletMap';

const CAMERA_ANIMATION_SECONDS = 0.3;

function getEventPosition(event: Leaflet.LeafletEvent): Coordinates {
    const { lat, lng } = (event as Leaflet.LeafletMouseEvent).latlng.wrap();
    return { lat, lng };
}

export default function LeafletSurface({ ref, ...props }: MapSurfaceProps): ReactElement {
    const { layer, isDarkTheme, isInteractive, padding } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<Leaflet.Map | null>(null);
    const centerOffset = getCenterOffset(padding);

    const handleEvent = useEffectEvent((event: Leaflet.LeafletEvent) => {
        const source: Leaflet.Map = event.target;
        if (event.type === 'click') props.onPress?.(getEventPosition(event));
        if (event.type === 'contextmenu') props.onLongPress?.(getEventPosition(event));
        if (event.type === 'dragstart' || event.type === 'dblclick') props.onGesture();
        if (event.type === 'moveend') {
            props.onCameraIdle?.(offsetPosition(source, source.getCenter().wrap(), centerOffset, source.getZoom()));
        }
    });

    const mountMap = useEffectEvent((container: HTMLElement) => {
        const createdMap = createLeafletMap(container, props.initialCamera, isInteractive);
        setMap(createdMap);
        props.onReady();
        return createdMap;
    });

    useEffect(() => {
        if (!containerRef.current) return;
        const createdMap = mountMap(containerRef.current);
        createdMap.on('click contextmenu dragstart dblclick moveend', (event) => handleEvent(event));
        return () => void createdMap.remove();
    }, []);

    useImperativeHandle(ref, () => ({
        moveCamera(target, isAnimated) {
            if (!map) return;
            const zoom = target.zoom ?? map.getZoom();
            const center = offsetPosition(map, target.center, -centerOffset, zoom);
            if (isAnimated) map.flyTo(center, zoom, { duration: CAMERA_ANIMATION_SECONDS });
            else map.setView(center, zoom, { animate: false });
        },
    }));

    return (
        <div
            className='preview-map'
            data-layer={layer}
            data-theme={isDarkTheme ? 'dark' : 'light'}
            inert={!isInteractive}
        >
            <div ref={containerRef} role='region' aria-label={`Map, ${layer} layer`} onWheelCapture={props.onGesture} />
            <span aria-hidden className='preview-map-logo' style={{ bottom: padding.bottom }}>
                Preview map
            </span>
            {map && (
                <LeafletMapContext value={map}>
                    <LeafletClusters markers={props.clusteredMarkers} renderCluster={props.renderCluster} />
                    {props.children}
                </LeafletMapContext>
            )}
        </div>
    );
}
