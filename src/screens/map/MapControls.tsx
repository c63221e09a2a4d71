import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

import TrackFilterChips from '../tracks/TrackFilterChips';
import FollowBar from './FollowBar';
import MapButtons, { BUTTON_COLUMN_HEIGHT } from './MapButtons';

/** Fills the space between the top and bottom cards with the controls of the map, and passes other touches to it. */
export default function MapControls(): ReactElement {
    const { isAvailable } = useServices().platform.map;
    const hasFarm = useMe().farm !== null;
    const [isShort, setIsShort] = useState(false);
    if (!isAvailable) return <View style={styles.area} />;
    return (
        <View
            style={[styles.area, isShort ? styles.shortArea : styles.tallArea]}
            onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < BUTTON_COLUMN_HEIGHT)}
        >
            <MapButtons isHorizontal={isShort} />
            <View style={styles.chips}>
                {hasFarm && <TrackFilterChips />}
                <View style={styles.follow}>
                    <FollowBar />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, marginVertical: SPACING.s, pointerEvents: 'box-none' },
    tallArea: { flexDirection: 'row-reverse' },
    shortArea: { gap: SPACING.s },
    chips: { flex: 1, gap: SPACING.s, pointerEvents: 'box-none' },
    follow: { paddingHorizontal: SPACING.m, pointerEvents: 'box-none' },
});
