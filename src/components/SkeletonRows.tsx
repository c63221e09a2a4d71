import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%'] as const;

export default function SkeletonRows(): ReactElement {
    const fill = { backgroundColor: useColors().subtle };
    return (
        <View accessible role='progressbar' aria-label='Loading' style={styles.list}>
            {TITLE_WIDTHS.map((width) => (
                <View key={width} style={styles.row}>
                    <View style={[styles.avatar, fill]} />
                    <View style={styles.lines}>
                        <View style={[styles.line, fill, { width }]} />
                        <View style={[styles.line, fill, styles.subtitle]} />
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.m,
    },
    avatar: { width: 44, height: 44, borderRadius: RADII.pill },
    lines: { flex: 1, gap: SPACING.s },
    line: { height: 14, borderRadius: RADII.pill },
    subtitle: { width: '34%', height: 12 },
});
