import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZES } from '@util/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a pressed state and the minimum touch target. */
export default function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
    pressed: { opacity: 0.6 },
});
