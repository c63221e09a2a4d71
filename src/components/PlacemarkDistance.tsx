import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Coordinates, formatCompassDirection, formatDistance, getBearingDegrees, getDistanceM } from '@util/geo';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import DirectionArrow from './DirectionArrow';

interface PlacemarkDistanceProps {
    origin: Coordinates | null;
    position: Coordinates;
    /** Adds the direction in words. */
    isVerbose?: boolean;
}

/** Closer than this, a direction would only show GPS noise. */
const ARRIVAL_RADIUS_M = 5;

/** How far position is from origin, and in which direction. Renders nothing without an origin. */
export default function PlacemarkDistance({
    origin,
    position,
    isVerbose,
}: PlacemarkDistanceProps): ReactElement | null {
    if (!origin) return null;
    const distanceM = getDistanceM(origin, position);
    if (distanceM < ARRIVAL_RADIUS_M) {
        return (
            <AppText variant='label' weight='semibold' color='primary'>
                {isVerbose ? 'You are here' : 'Here'}
            </AppText>
        );
    }
    const bearingDegrees = getBearingDegrees(origin, position);
    const verboseText = `${formatDistance(distanceM)} ${formatCompassDirection(bearingDegrees).toLowerCase()}`;
    return (
        <View accessible aria-label={verboseText} style={styles.row}>
            <AppText variant='label' weight='semibold' style={styles.text}>
                {isVerbose ? verboseText : formatDistance(distanceM)}
            </AppText>
            <DirectionArrow bearingDegrees={bearingDegrees} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    text: { flexShrink: 1 },
});
