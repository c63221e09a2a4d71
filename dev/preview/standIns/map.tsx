import type { MapAdapter } from '@platform/map';

import LeafletMarker from './map/LeafletMarker';
import LeafletPolyline from './map/LeafletPolyline';
import LeafletSurface from './map/LeafletSurface';

export function createPreviewMapAdapter(): MapAdapter {
    return { isAvailable: true, Surface: LeafletSurface, Marker: LeafletMarker, Polyline: LeafletPolyline };
}
