import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

import AppText from './AppText';

export interface Statistic {
    label: string;
    value: string;
    /** Shown before the value. */
    icon?: ReactNode;
}

/** Two or three labelled figures side by side. A figure that does not fit moves to the next line. */
export default function StatisticsPanel({ statistics }: { statistics: Statistic[] }): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.panel, { backgroundColor: colors.subtle }]}>
            {statistics.map(({ label, value, icon }) => (
                <View key={label} accessible style={[styles.cell, { borderLeftColor: colors.border }]}>
                    <AppText variant='caption' color='muted'>
                        {label}
                    </AppText>
                    <View style={styles.valueRow}>
                        {icon}
                        <AppText variant='heading' style={styles.value}>
                            {value}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: SPACING.s,
        overflow: 'hidden',
        paddingVertical: SPACING.m,
        borderRadius: RADII.control,
    },
    // The panel clips the separator of each line's first cell.
    cell: { flexGrow: 1, flexShrink: 1, marginLeft: -1, borderLeftWidth: 1, paddingHorizontal: SPACING.m },
    valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    value: { flexShrink: 1 },
});
