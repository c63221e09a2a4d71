import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING } from '@util/theme';

import AppText from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: ButtonVariant;
    icon?: IconSource;
    /** Replaces label for screen readers where label alone is ambiguous. */
    accessibilityLabel?: string;
    isBusy?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function Button(props: ButtonProps): ReactElement {
    const { label, onPress, variant = 'primary', icon, accessibilityLabel, isBusy, isDisabled, style } = props;
    const colors = useColors();
    const { foreground, background } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[styles.button, background && { backgroundColor: colors[background] }, style]}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {icon && !isBusy && <Icon source={icon} color={colors[foreground]} size={20} />}
            <AppText weight='semibold' color={foreground} isCentered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.s,
        borderRadius: RADII.control,
    },
    label: { flexShrink: 1 },
});
