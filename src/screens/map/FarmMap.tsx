import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import MapView, { type MapCameraHandle } from '@components/map/MapView';
import { useSelectedMapItemId } from '@hooks/useMap';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import type { MapPadding } from '@platform/map';
import type { Coordinates } from '@util/geo';
import type { Margins } from '@util/mapCamera';

import SelectedPlacemarkMarker from '../placemarks/SelectedPlacemarkMarker';
import { usePlacemarkMarkers } from '../placemarks/usePlacemarkMarkers';
import TrackLayer from '../tracks/TrackLayer';
import CameraController from './CameraController';
import FollowTrail from './FollowTrail';
import TeamMarkers from './TeamMarkers';

// Closer than the zoom at which clustering ends, so that a tap always separates a cluster.
const CLUSTER_EXPANSION_MAX_ZOOM = 19.5;

/** The map itself, with everything that is drawn on it. */
export default function FarmMap({ padding, fitMargins }: { padding: MapPadding; fitMargins: Margins }): ReactElement {
    const { map, notices, platform } = useServices();
    const navigation = useNavigation();
    const hasFarm = useMe().farm !== null;
    const placemarkMarkers = usePlacemarkMarkers();
    const selectedPlacemarkId = useSelectedMapItemId('placemark');
    const cameraRef = useRef<MapCameraHandle>(null);
    const [initialCoordinates] = useState(() =>
        map.getOverviewCoordinates(placemarkMarkers.map(({ position }) => position)),
    );

    function addPlacemark(position: Coordinates): void {
        if (!hasFarm) return notices.showNotice({ kind: 'info', title: 'Only members of a farm can add placemarks' });
        platform.device.playHapticFeedback();
        map.clearSelection();
        navigation.navigate('PlacemarkEditor', { position });
    }

    return (
        <>
            <MapView
                ref={cameraRef}
                initialCoordinates={initialCoordinates}
                padding={padding}
                fitMargins={fitMargins}
                clusteredMarkers={placemarkMarkers}
                onClusterPress={(positions) => map.fitCoordinates(positions, CLUSTER_EXPANSION_MAX_ZOOM)}
                onPress={() => map.clearSelection()}
                onLongPress={addPlacemark}
                onGesture={map.releaseCamera}
                style={StyleSheet.absoluteFill}
            >
                {hasFarm && <TrackLayer />}
                <FollowTrail />
                <TeamMarkers />
                {selectedPlacemarkId !== null && <SelectedPlacemarkMarker placemarkId={selectedPlacemarkId} />}
            </MapView>
            <CameraController cameraRef={cameraRef} />
        </>
    );
}
