import {
    createContext,
    memo,
    type ReactElement,
    type ReactNode,
    use,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import ClusteredMapView from 'react-native-map-clustering';
import {
    type default as MapView,
    type LatLng,
    type MapPressEvent,
    PROVIDER_GOOGLE,
    type Region,
} from 'react-native-maps';
import type Supercluster from 'supercluster';

import { CLUSTER_OPTIONS, type ClusteredMarker, type MapSurfaceProps } from '../../map';
import { type ClusterFeature, createMapCluster } from '../../mapCluster';
import { convertFromLatLng, convertToLatLng, convertToRegion } from './conversions';
import GoogleMarker from './GoogleMarker';

// ClusteredMapView rebuilds its index whenever its children change, so unclustered content arrives by context.
const UnclusteredContentContext = createContext<ReactNode>(null);

function UnclusteredContent(): ReactNode {
    return use(UnclusteredContentContext);
}

// ClusteredMapView clusters each direct child that has a coordinate prop.
const ClusterLeaf = memo(function ClusterLeaf({ marker }: { marker: ClusteredMarker; coordinate: LatLng }) {
    return <GoogleMarker {...marker} />;
});

function createMapChildren(markers: ClusteredMarker[]): ReactElement[] {
    // For one render the library looks leaves up by their previous index, which must never be the outlet's.
    return [
        <UnclusteredContent key='unclustered' />,
        ...markers.map((marker) => (
            <ClusterLeaf key={marker.id} marker={marker} coordinate={convertToLatLng(marker.position)} />
        )),
    ];
}

export default function GoogleMapSurface({ ref, ...props }: MapSurfaceProps): ReactElement {
    const { initialCamera, layer, isDarkTheme, isInteractive, padding, clusteredMarkers } = props;
    const mapRef = useRef<MapView>(null);
    const clusterIndexRef = useRef<Supercluster>(null);
    const lastRegionRef = useRef<Region>(null);
    const [initialRegion] = useState(() => convertToRegion(initialCamera, Dimensions.get('window').width));
    const mapChildren = useMemo(() => createMapChildren(clusteredMarkers), [clusteredMarkers]);
    const interfaceStyle = isDarkTheme ? 'dark' : 'light';

    useImperativeHandle(ref, () => ({
        moveCamera({ center, zoom }, isAnimated) {
            const camera = { center: convertToLatLng(center), zoom };
            if (isAnimated) mapRef.current?.animateCamera(camera);
            else mapRef.current?.setCamera(camera);
        },
    }));

    function handleMapReady(): void {
        // A change of theme mounts a new map, which continues where the previous one was.
        if (lastRegionRef.current) mapRef.current?.animateToRegion(lastRegionRef.current, 0);
        props.onReady();
    }

    function handlePress({ nativeEvent }: MapPressEvent): void {
        // Android also reports a tap on a line as a tap on the map.
        if (['marker-press', 'polyline-press'].includes(nativeEvent.action ?? '')) return;
        props.onPress?.(convertFromLatLng(nativeEvent.coordinate));
    }

    function handleRegionChangeComplete(region: Region): void {
        lastRegionRef.current = region;
        props.onCameraIdle?.(convertFromLatLng(region));
    }

    function renderCluster(feature: ClusterFeature): ReactNode {
        return clusterIndexRef.current && props.renderCluster(createMapCluster(feature, clusterIndexRef.current));
    }

    return (
        <UnclusteredContentContext value={props.children}>
            <ClusteredMapView
                // Android reads userInterfaceStyle only when it creates the map.
                key={interfaceStyle}
                ref={mapRef}
                provider={PROVIDER_GOOGLE}
                style={StyleSheet.absoluteFill}
                userInterfaceStyle={interfaceStyle}
                initialRegion={initialRegion}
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
                onRegionChangeStart={(_, { isGesture }) => isGesture && props.onGesture()}
                onRegionChangeComplete={handleRegionChangeComplete}
            >
                {mapChildren}
            </ClusteredMapView>
        </UnclusteredContentContext>
    );
}
