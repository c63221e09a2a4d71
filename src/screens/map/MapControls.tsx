import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@hooks/useMe';
import { SPACING } from '@util/theme';

import TrackFilterChips from '../tracks/TrackFilterChips';
import MapButtons from './MapButtons';

/** The map's buttons with the track filter beside or below them. Touches between them reach the map. */
export default function MapControls({ isHorizontal }: { isHorizontal: boolean }): ReactElement {
    const hasFarm = useMe().farm !== null;
    return (
        <View style={isHorizontal ? styles.stacked : styles.sideBySide}>
            <MapButtons isHorizontal={isHorizontal} />
            <View style={[styles.chips, !isHorizontal && styles.remainingWidth]}>
                {hasFarm && <TrackFilterChips />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexDirection: 'row-reverse', pointerEvents: 'box-none' },
    stacked: { gap: SPACING.s, pointerEvents: 'box-none' },
    chips: { pointerEvents: 'box-none' },
    remainingWidth: { flex: 1 },
});
