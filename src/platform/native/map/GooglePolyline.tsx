import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Polyline } from 'react-native-maps';

import type { MapPolylineProps } from '../../map';
import { convertToLatLng } from './conversions';

export default function GooglePolyline(props: MapPolylineProps): ReactElement | null {
    const { coordinates, color, width, zIndex, accessibilityLabel, onPress } = props;
    const points = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
    // iOS keeps the previous line when it is given no coordinates.
    if (points.length < 2) return null;
    return (
        <Polyline
            coordinates={points}
            strokeColor={color}
            strokeWidth={width}
            lineCap='round'
            lineJoin='round'
            zIndex={zIndex}
            style={styles.line}
            accessibilityLabel={accessibilityLabel}
            tappable={onPress !== undefined}
            onPress={(event) => {
                // The event would bubble to the map's onPress.
                event.stopPropagation();
                onPress?.();
            }}
        />
    );
}

const styles = StyleSheet.create({
    // React Native reinserts positioned views to order them by zIndex, and Android resets a reinserted line to its
    // first coordinates.
    line: { position: 'static' },
});
