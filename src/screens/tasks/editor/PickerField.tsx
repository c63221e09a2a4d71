import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Icon from '@components/Icon';
import IconButton from '@components/IconButton';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING } from '@util/theme';

interface PickerFieldProps {
    /** Names the value for screen readers. */
    label: string;
    value: string | null;
    placeholder: string;
    leading: ReactNode;
    hasError?: boolean;
    onPress(): void;
    /** Adds a button that removes the value. */
    onClear?(): void;
}

/** A form field whose value is chosen in a sheet. */
export default function PickerField(props: PickerFieldProps): ReactElement {
    const { label, value, placeholder, leading, hasError, onPress, onClear } = props;
    const colors = useColors();
    const isClearable = value !== null && onClear !== undefined;
    const boxColors = { backgroundColor: colors.subtle, borderColor: hasError ? colors.danger : colors.subtle };
    return (
        <View style={[styles.box, boxColors]}>
            <Touchable
                aria-label={value === null ? placeholder : `${label}: ${value}`}
                onPress={onPress}
                style={styles.target}
            >
                {leading}
                <AppText color={value === null ? 'muted' : 'text'} numberOfLines={2} style={styles.value}>
                    {value ?? placeholder}
                </AppText>
                {!isClearable && <Icon source='chevron-forward' color={colors.muted} size={20} />}
            </Touchable>
            {isClearable && (
                <IconButton icon='close' label={`Remove ${label.toLowerCase()}`} variant='neutral' onPress={onClear} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 2,
        borderRadius: RADII.control,
    },
    target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.s, paddingHorizontal: SPACING.s },
    value: { flex: 1 },
});
