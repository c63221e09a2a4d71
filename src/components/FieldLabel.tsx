import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@util/theme';

import AppText from './AppText';

interface FieldLabelProps {
    label: string;
    hint?: string;
    hintColor?: ColorName;
}

export default function FieldLabel({ label, hint, hintColor = 'muted' }: FieldLabelProps): ReactElement {
    return (
        <View style={styles.row}>
            <AppText variant='label' weight='semibold'>
                {label}
            </AppText>
            {hint !== undefined && (
                <AppText variant='caption' color={hintColor} style={styles.hint}>
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.s },
    hint: { flexShrink: 1, textAlign: 'right' },
});
