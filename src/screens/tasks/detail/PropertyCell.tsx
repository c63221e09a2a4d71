import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { type ColorName, SPACING } from '@util/theme';

interface PropertyCellProps {
    label: string;
    value: string;
    valueColor?: ColorName;
    leading: ReactNode;
    onPress?(): void;
}

/** Half a row of the task's properties, or a whole row if its value needs the space. */
export default function PropertyCell({ label, value, valueColor, leading, onPress }: PropertyCellProps): ReactElement {
    const colors = useColors();
    const Container = onPress ? Touchable : View;
    return (
        <Container
            accessible
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            style={[styles.cell, { borderBottomColor: colors.border }]}
        >
            {leading}
            <View style={styles.shrinkable}>
                <AppText variant='caption' color='muted'>
                    {label}
                </AppText>
                <View style={styles.valueRow}>
                    <AppText weight='semibold' color={onPress ? 'primary' : valueColor} style={styles.shrinkable}>
                        {value}
                    </AppText>
                    {onPress && <Icon source='chevron-forward' color={colors.primary} size={16} />}
                </View>
            </View>
        </Container>
    );
}

const styles = StyleSheet.create({
    cell: {
        flexGrow: 1,
        minWidth: '50%',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingVertical: SPACING.s,
        paddingRight: SPACING.xs,
        borderBottomWidth: 1,
    },
    shrinkable: { flexShrink: 1 },
    valueRow: { flexDirection: 'row', alignItems: 'center' },
});
