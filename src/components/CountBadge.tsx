import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII } from '@util/theme';

import AppText from './AppText';

interface CountBadgeProps {
    count: number;
    color?: 'primary' | 'danger';
    style?: StyleProp<ViewStyle>;
}

const MAX_COUNT = 99;

/** Renders nothing for zero. The control that shows it must include the count in its accessible name. */
export default function CountBadge({ count, color = 'primary', style }: CountBadgeProps): ReactElement | null {
    const colors = useColors();
    if (count === 0) return null;
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors[color] }, style]}>
            <AppText allowFontScaling={false} variant='caption' weight='bold' color='onPrimary'>
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 5,
        borderRadius: RADII.pill,
    },
});
