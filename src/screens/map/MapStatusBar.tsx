import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDarkTheme } from '@hooks/useColors';
import { useMapLayer } from '@hooks/useMap';
import { useServices } from '@hooks/useServices';
import { FIXED_COLORS, SPACING } from '@util/theme';

/** Makes the status bar's text white over a dark map, and shades the imagery behind it, which can be bright. */
export default function MapStatusBar(): ReactElement | null {
    const { isAvailable } = useServices().platform.map;
    const { top } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isDarkTheme = useIsDarkTheme();
    const showsImagery = useMapLayer() === 'satellite' && isAvailable;
    if (!showsImagery && !isDarkTheme) return null;
    return (
        <>
            {isFocused && <StatusBar barStyle='light-content' />}
            <View style={[styles.scrim, { boxShadow: `0 0 ${SPACING.xl}px ${top}px ${FIXED_COLORS.scrim}` }]} />
        </>
    );
}

const styles = StyleSheet.create({
    scrim: { position: 'absolute', top: -1, right: 0, left: 0, height: 1, pointerEvents: 'none' },
});
