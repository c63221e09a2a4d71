import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { Coordinates } from '@util/geo';
import type { Camera } from '@util/mapCamera';

export type MapLayer = 'standard' | 'satellite';

export interface MapMarkerProps {
    position: Coordinates;
    /** The content is drawn into an image of this size, so it must not overflow. */
    width: number;
    height: number;
    /** The point of the image that lies on position, in fractions of its size: { x: 0.5, y: 1 } is bottom center. */
    anchor: { x: number; y: number };
    accessibilityLabel: string;
    /** The image is redrawn only when this value changes. Omit it for constant content. */
    appearanceKey?: string;
    zIndex?: number;
    onPress?(): void;
    children: ReactNode;
}

export interface ClusteredMarker extends MapMarkerProps {
    id: string;
}

export interface MapCluster {
    id: number;
    position: Coordinates;
    markerCount: number;
    getMarkerPositions(): Coordinates[];
}

export interface MapPolylineProps {
    coordinates: Coordinates[];
    color: string;
    width: number;
    zIndex: number;
    accessibilityLabel?: string;
    onPress?(): void;
}

/** The covered height at each edge. The camera's center and the provider's logo stay in the remaining area. */
export interface MapPadding {
    top: number;
    bottom: number;
}

export interface MapSurfaceHandle {
    /** Keeps the current zoom if zoom is omitted. */
    moveCamera(target: { center: Coordinates; zoom?: number }, isAnimated: boolean): void;
}

export interface MapSurfaceProps {
    ref: Ref<MapSurfaceHandle>;
    initialCamera: Camera;
    layer: MapLayer;
    isDarkTheme: boolean;
    isInteractive: boolean;
    /** False while another screen or tab covers the map. */
    isFocused: boolean;
    /** A change of padding leaves the imagery where it is on the screen. */
    padding: MapPadding;
    /** The cluster index is rebuilt only when the identity of this array changes. */
    clusteredMarkers: ClusteredMarker[];
    renderCluster(cluster: MapCluster): ReactElement;
    /** moveCamera has no effect before this is called. */
    onReady(): void;
    /** Called for a tap that hits no marker and no tappable line. */
    onPress?(position: Coordinates): void;
    onLongPress?(position: Coordinates): void;
    /** Called at least once whenever the user moves or zooms the map. */
    onGesture(): void;
    /** Called when the camera comes to rest, whatever moved it. */
    onCameraIdle?(center: Coordinates): void;
    /** Markers and lines that are never clustered. */
    children?: ReactNode;
}

export interface MapAdapter {
    /** False in a build without an API key, where Surface must not be mounted. */
    isAvailable: boolean;
    Surface: ComponentType<MapSurfaceProps>;
    Marker: ComponentType<MapMarkerProps>;
    Polyline: ComponentType<MapPolylineProps>;
}

/** Options of supercluster. Markers closer than about radius points merge, except at the closest zoom levels. */
export const CLUSTER_OPTIONS = { radius: 36, maxZoom: 17 };

/** Returns how far the center of the padded area lies below the center of the map. */
export function getCenterOffset({ top, bottom }: MapPadding): number {
    return (top - bottom) / 2;
}
