import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import MapMarker, { MARKER_Z_INDEXES } from '@components/map/MapMarker';
import MarkerLabel, { MARKER_LABEL_HEIGHT } from '@components/map/MarkerLabel';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { type Coordinates, getDistanceM } from '@util/geo';
import { FIXED_COLORS, RADII, SPACING } from '@util/theme';

// A drive starts and ends at the user's own marker, whose caption would cover this one.
const MIN_DISTANCE_FROM_USER_M = 20;
const DOT_SIZE = 18;
const WIDTH = 56;
const HEIGHT = DOT_SIZE + SPACING.xs + MARKER_LABEL_HEIGHT;
const ANCHOR = { x: 0.5, y: DOT_SIZE / 2 / HEIGHT };

interface TrackEndMarkerProps {
    label: 'Start' | 'End';
    position: Coordinates;
}

export default function TrackEndMarker({ label, position }: TrackEndMarkerProps): ReactElement | null {
    const ownPosition = useOwnPosition();
    if (ownPosition && getDistanceM(ownPosition, position) < MIN_DISTANCE_FROM_USER_M) return null;
    return (
        <MapMarker
            position={position}
            width={WIDTH}
            height={HEIGHT}
            anchor={ANCHOR}
            accessibilityLabel={`${label} of the track`}
            zIndex={MARKER_Z_INDEXES.trackEnd}
        >
            <View style={styles.content}>
                <View style={styles.dot} />
                <MarkerLabel text={label} />
            </View>
        </MapMarker>
    );
}

const styles = StyleSheet.create({
    content: { width: WIDTH, alignItems: 'center', gap: SPACING.xs },
    dot: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderWidth: 4,
        borderColor: FIXED_COLORS.white,
        borderRadius: RADII.pill,
        backgroundColor: FIXED_COLORS.black,
    },
});
