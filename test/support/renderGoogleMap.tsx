import { emitMapReady } from './googleMaps';

import { createRef } from 'react';
import { Text } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import type { ClusteredMarker, MapCluster, MapSurfaceHandle, MapSurfaceProps } from '@platform/map';
import { createNativeMapAdapter } from '@platform/native/map';

const { Surface, Marker } = createNativeMapAdapter();

export const CENTER = { lat: 52.42, lng: 0.26 };
export const NATIVE_CENTER = { latitude: 52.42, longitude: 0.26 };
export const REGION = { ...NATIVE_CENTER, latitudeDelta: 0.02, longitudeDelta: 0.02 };

export function createMarker(id: string, position = CENTER): ClusteredMarker {
    return {
        id,
        position,
        width: 40,
        height: 50,
        anchor: { x: 0.5, y: 0.4 },
        accessibilityLabel: id,
        children: <Text>{id}</Text>,
    };
}

export function renderGoogleMap(initialProps: Partial<MapSurfaceProps> = {}) {
    const props = {
        ref: createRef<MapSurfaceHandle>(),
        initialCamera: { center: CENTER, zoom: 15 },
        layer: 'satellite' as const,
        isDarkTheme: false,
        isInteractive: true,
        isFocused: true,
        padding: { top: 24, bottom: 200 },
        clusteredMarkers: [],
        renderCluster: jest.fn(({ id, markerCount }: MapCluster) => (
            <Marker key={id} {...createMarker(`cluster of ${markerCount}`)} />
        )),
        onReady: jest.fn(),
        onPress: jest.fn(),
        onLongPress: jest.fn(),
        onGesture: jest.fn(),
        onCameraIdle: jest.fn(),
    };
    render(<Surface {...props} {...initialProps} />);
    emitMapReady();
    const updateProps = (changes: Partial<MapSurfaceProps>) =>
        screen.rerender(<Surface {...props} {...initialProps} {...changes} />);
    return { ...props, updateProps };
}
