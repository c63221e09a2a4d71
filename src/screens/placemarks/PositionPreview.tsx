import { type ReactElement, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { PlacemarkType } from '@api/schema';
import MapView, { type MapCameraHandle } from '@components/map/MapView';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import type { Coordinates } from '@util/geo';

import CenterPin from './CenterPin';

interface PositionPreviewProps {
    type: PlacemarkType;
    position: Coordinates;
    style: StyleProp<ViewStyle>;
}

const PREVIEW_ZOOM = 16;

/** A small, non-interactive map that is centered on position. */
export default function PositionPreview({ type, position: { lat, lng }, style }: PositionPreviewProps): ReactElement {
    const { isAvailable } = useServices().platform.map;
    const colors = useColors();
    const cameraRef = useRef<MapCameraHandle>(null);

    useEffect(() => cameraRef.current?.fitCoordinates([{ lat, lng }], { maxZoom: PREVIEW_ZOOM }), [lat, lng]);

    return (
        <View style={[{ backgroundColor: colors.border }, style]}>
            {isAvailable && <MapView ref={cameraRef} initialCoordinates={[{ lat, lng }]} isInteractive={false} />}
            <CenterPin type={type} />
        </View>
    );
}
