import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import Icon from './Icon';

export default function FieldError({ text }: { text?: string }): ReactElement | null {
    const colors = useColors();
    if (!text) return null;
    return (
        <View style={styles.row}>
            <Icon source='alert-circle' color={colors.danger} size={20} />
            <AppText role='alert' aria-live='polite' variant='label' weight='medium' color='danger' style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.s },
    text: { flex: 1 },
});
