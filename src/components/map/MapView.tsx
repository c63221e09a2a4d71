import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import { useColors, useIsDarkTheme } from '@hooks/useColors';
import { useMapLayer } from '@hooks/useMap';
import { useServices } from '@hooks/useServices';
import type { ClusteredMarker, MapPadding, MapSurfaceHandle } from '@platform/map';
import type { Coordinates } from '@util/geo';
import { getFittingCamera, type Margins, WORLD_CAMERA } from '@util/mapCamera';

import ClusterMarker from './ClusterMarker';
import MapUnavailable from './MapUnavailable';
import { type MapCameraHandle, useMapCamera } from './useMapCamera';

export type { MapCameraHandle };

interface MapViewProps {
    ref?: Ref<MapCameraHandle>;
    /** What the map shows first. Later values are ignored: move the camera through ref. */
    initialCoordinates: Coordinates[];
    /** If false, the map is a picture that passes touches to its parent. */
    isInteractive?: boolean;
    padding?: MapPadding;
    /** The space that a fit leaves free inside padding. Changing it does not move the camera. */
    fitMargins?: Margins;
    /** Memoize this array: the cluster index is rebuilt whenever its identity changes. */
    clusteredMarkers?: ClusteredMarker[];
    onClusterPress?(markerPositions: Coordinates[]): void;
    /** Called for a tap that hits no marker and no line. */
    onPress?(position: Coordinates): void;
    onLongPress?(position: Coordinates): void;
    /** Called when the user drags or zooms the map. */
    onGesture?(): void;
    /** Called when the camera comes to rest, whatever moved it. */
    onCameraIdle?(center: Coordinates): void;
    /** Defaults to filling the parent. */
    style?: StyleProp<ViewStyle>;
    /** MapMarker and MapLine elements, directly or inside other components, but not inside a View. */
    children?: ReactNode;
}

const NO_PADDING = { top: 0, bottom: 0 };
const NO_MARKERS: ClusteredMarker[] = [];

/** A map in the user's chosen layer. */
export default function MapView({ ref, ...props }: MapViewProps): ReactElement {
    const { initialCoordinates, isInteractive = true, padding = NO_PADDING, clusteredMarkers = NO_MARKERS } = props;
    const { isAvailable, Surface } = useServices().platform.map;
    const colors = useColors();
    const isDarkTheme = useIsDarkTheme();
    const isFocused = useIsFocused();
    const layer = useMapLayer();
    const surfaceRef = useRef<MapSurfaceHandle>(null);
    const [isReady, setIsReady] = useState(false);
    const [size, setSize] = useState({ width: 0, height: 0 });
    const [initialCamera] = useState(
        () => getFittingCamera(initialCoordinates, Dimensions.get('window')) ?? WORLD_CAMERA,
    );
    const camera = useMapCamera({
        surfaceRef,
        isReady,
        size,
        padding,
        initialCoordinates,
        fitMargins: props.fitMargins,
    });

    useImperativeHandle(ref, () => camera, [camera]);

    function handleGesture(): void {
        camera.releaseTarget();
        props.onGesture?.();
    }

    return (
        <View
            aria-hidden={!isInteractive}
            style={[
                styles.frame,
                { backgroundColor: colors.subtle },
                !isInteractive && styles.picture,
                props.style ?? styles.fill,
            ]}
            onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
        >
            {isAvailable ? (
                <Surface
                    ref={surfaceRef}
                    initialCamera={initialCamera}
                    layer={layer}
                    isDarkTheme={isDarkTheme}
                    isInteractive={isInteractive}
                    isFocused={isFocused}
                    padding={padding}
                    clusteredMarkers={clusteredMarkers}
                    renderCluster={(cluster) => (
                        <ClusterMarker
                            key={cluster.id}
                            cluster={cluster}
                            onPress={() => props.onClusterPress?.(cluster.getMarkerPositions())}
                        />
                    )}
                    onReady={() => setIsReady(true)}
                    onPress={props.onPress}
                    onLongPress={props.onLongPress}
                    onGesture={handleGesture}
                    onCameraIdle={props.onCameraIdle}
                >
                    {props.children}
                </Surface>
            ) : (
                <MapUnavailable padding={padding} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    fill: { flex: 1 },
    picture: { pointerEvents: 'none' },
});
