import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Machine } from '@api/schema';
import { FIXED_COLORS, RADII } from '@util/theme';

import MachineTile from './MachineTile';

interface MachineBadgeProps {
    machine: Pick<Machine, 'kind' | 'colour'>;
    /** The diameter, including the border. */
    size?: number;
    /** Positions the badge, and can replace its white borderColor. */
    style?: StyleProp<ViewStyle>;
}

const BORDER_WIDTH = 2;

/** The small round mark on a driver's avatar. */
export default function MachineBadge({ machine, size = 26, style }: MachineBadgeProps): ReactElement {
    return (
        <View style={[styles.badge, style]}>
            <MachineTile machine={machine} size={size - 2 * BORDER_WIDTH} isRound />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { borderWidth: BORDER_WIDTH, borderColor: FIXED_COLORS.white, borderRadius: RADII.pill },
});
