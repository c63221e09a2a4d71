import { type ReactElement, type ReactNode, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import ClusteredMapView from 'react-native-map-clustering';
import {
    type Camera,
    type default as MapView,
    type Details,
    type MapPressEvent,
    PROVIDER_GOOGLE,
    type Region,
} from 'react-native-maps';
import type Supercluster from 'supercluster';

import { CLUSTER_OPTIONS, type MapSurfaceProps } from '../../map';
import { type ClusterFeature, createMapCluster } from '../../mapCluster';
import { convertFromLatLng, convertToLatLng, convertToRegion } from './conversions';
import { createMapChildren, UnclusteredContentContext } from './mapChildren';
import { useNativeMapKey } from './useNativeMapKey';
import { useStableRegion } from './useStableRegion';

export default function GoogleMapSurface({ ref, ...props }: MapSurfaceProps): ReactElement {
    const { initialCamera, layer, isDarkTheme, isInteractive, isFocused, padding, clusteredMarkers } = props;
    const mapRef = useRef<MapView>(null);
    const clusterIndexRef = useRef<Supercluster>(null);
    const stableRegion = useStableRegion(mapRef, padding);
    // A native map reads initialRegion once, so a new one starts where the previous one came to rest.
    const [idleRegion, setIdleRegion] = useState(() => convertToRegion(initialCamera, Dimensions.get('window').width));
    const mapChildren = useMemo(() => createMapChildren(clusteredMarkers), [clusteredMarkers]);
    const mapKey = useNativeMapKey(isDarkTheme, isFocused);
    const readyMapKeyRef = useRef<number>(null);
    const pendingCameraRef = useRef<Partial<Camera>>(null);

    useImperativeHandle(ref, () => ({
        moveCamera({ center, zoom }, isAnimated) {
            const camera = { center: convertToLatLng(center), zoom };
            if (readyMapKeyRef.current !== mapKey) pendingCameraRef.current = camera;
            else if (isAnimated) mapRef.current?.animateCamera(camera);
            else mapRef.current?.setCamera(camera);
        },
    }));

    function handleMapReady(): void {
        readyMapKeyRef.current = mapKey;
        if (pendingCameraRef.current) mapRef.current?.setCamera(pendingCameraRef.current);
        pendingCameraRef.current = null;
        props.onReady();
    }

    function handlePress({ nativeEvent }: MapPressEvent): void {
        // Android also reports a tap on a line as a tap on the map.
        if (['marker-press', 'polyline-press'].includes(nativeEvent.action ?? '')) return;
        props.onPress?.(convertFromLatLng(nativeEvent.coordinate));
    }

    function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
        stableRegion.recordMoveStart();
        if (isGesture) props.onGesture();
    }

    function handleRegionChangeComplete(region: Region): void {
        stableRegion.recordMoveEnd(region);
        setIdleRegion(region);
        props.onCameraIdle?.(convertFromLatLng(region));
    }

    function renderCluster(feature: ClusterFeature): ReactNode {
        return clusterIndexRef.current && props.renderCluster(createMapCluster(feature, clusterIndexRef.current));
    }

    return (
        <UnclusteredContentContext value={props.children}>
            <ClusteredMapView
                key={mapKey}
                ref={mapRef}
                provider={PROVIDER_GOOGLE}
                style={StyleSheet.absoluteFill}
                userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
                initialRegion={idleRegion}
                mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
                mapPadding={{ ...padding, left: 0, right: 0 }}
                paddingAdjustmentBehavior='never'
                scrollEnabled={isInteractive}
                zoomEnabled={isInteractive}
                rotateEnabled={false}
                pitchEnabled={false}
                moveOnMarkerPress={false}
                toolbarEnabled={false}
                {...CLUSTER_OPTIONS}
                spiralEnabled={false}
                animationEnabled={false}
                superClusterRef={clusterIndexRef}
                renderCluster={renderCluster}
                onMapReady={handleMapReady}
                onPress={handlePress}
                onLongPress={({ nativeEvent }) => props.onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
                onRegionChangeStart={handleRegionChangeStart}
                onRegionChangeComplete={handleRegionChangeComplete}
            >
                {mapChildren}
            </ClusteredMapView>
        </UnclusteredContentContext>
    );
}
