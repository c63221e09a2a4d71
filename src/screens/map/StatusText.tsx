import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { useColors } from '@hooks/useColors';
import { FIXED_COLORS, RADII, SPACING } from '@util/theme';

/** A line of muted text after a dot, which is green while isLive and grey otherwise. */
export default function StatusText({ text, isLive }: { text: string; isLive: boolean }): ReactElement {
    const colors = useColors();
    return (
        <View style={styles.row}>
            <View style={[styles.dot, { backgroundColor: isLive ? colors.primary : FIXED_COLORS.stale }]} />
            <AppText variant='label' color='muted' style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    dot: { width: SPACING.s, height: SPACING.s, borderRadius: RADII.pill },
    text: { flexShrink: 1 },
});
