import { createElement, useEffect, useImperativeHandle } from 'react';

import type { MapMarkerProps, MapPolylineProps, MapSurfaceHandle, MapSurfaceProps } from '@platform/map';

function Marker(props: MapMarkerProps) {
    return createElement('View', {
        ...props,
        accessible: true,
        role: props.onPress ? 'button' : 'img',
        testID: 'map-marker',
    });
}

function Polyline(props: MapPolylineProps) {
    return props.coordinates.length < 2 ? null : createElement('View', { ...props, testID: 'map-line' });
}

/** Renders the map, its markers and its lines as host elements that expose their props. It never clusters. */
export function createFakeMapAdapter() {
    const cameraMoves: Parameters<MapSurfaceHandle['moveCamera']>[0][] = [];

    function Surface({ ref, clusteredMarkers, onReady, children, ...props }: MapSurfaceProps) {
        useImperativeHandle(ref, () => ({ moveCamera: (target) => void cameraMoves.push(target) }));
        useEffect(onReady, [onReady]);
        const markers = clusteredMarkers.map((marker) => createElement(Marker, { ...marker, key: marker.id }));
        return createElement('View', { ...props, testID: 'map' }, markers, children);
    }

    return { isAvailable: true, Surface, Marker, Polyline, cameraMoves };
}
