import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCluster } from '@platform/map';
import { FIXED_COLORS, RADII, SIZES, SPACING } from '@util/theme';

import AppText from '../AppText';
import MapMarker, { MARKER_Z_INDEXES } from './MapMarker';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MAX_DISPLAYED_COUNT = 99;

/** Stands for placemarks that are too close together to be drawn apart. */
export default function ClusterMarker({ cluster, onPress }: { cluster: MapCluster; onPress(): void }): ReactElement {
    const { position, markerCount } = cluster;
    const countText = markerCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(markerCount);
    return (
        <MapMarker
            position={position}
            width={SIZES.touchTarget}
            height={SIZES.touchTarget}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={`${markerCount} placemarks, zoom in`}
            appearanceKey={countText}
            zIndex={MARKER_Z_INDEXES.cluster}
            onPress={onPress}
        >
            <View style={styles.frame}>
                <View style={styles.tile}>
                    <AppText weight='bold' allowFontScaling={false} style={styles.count}>
                        {countText}
                    </AppText>
                </View>
            </View>
        </MapMarker>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    tile: {
        minWidth: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.tile,
        borderWidth: 2,
        borderColor: FIXED_COLORS.white,
        backgroundColor: FIXED_COLORS.black,
    },
    count: { color: FIXED_COLORS.white },
});
