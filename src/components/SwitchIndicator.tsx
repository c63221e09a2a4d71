import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@hooks/useColors';
import { RADII } from '@util/theme';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const ANIMATION_DURATION_MS = 160;

/** Draws the state of a switch. The row around it is the control, because the system's switch is under 48 points. */
export default function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
    const colors = useColors();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
    }));
    return (
        <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.muted }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.pill },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
