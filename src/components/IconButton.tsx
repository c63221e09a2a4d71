import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';
import { FLOATING_SHADOW, RADII, SIZES } from '@util/theme';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
    icon: IconSource;
    /** The accessible name. */
    label: string;
    onPress(): void;
    variant?: ButtonVariant;
    /** Adds a shadow, for a button over the map. */
    isFloating?: boolean;
    isDisabled?: boolean;
}

export default function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    isFloating,
    isDisabled,
}: IconButtonProps): ReactElement {
    const colors = useColors();
    const { foreground, background } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[
                styles.button,
                background && { backgroundColor: colors[background] },
                isFloating && styles.floating,
            ]}
        >
            <Icon source={icon} color={colors[foreground]} size={24} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
    },
    floating: { boxShadow: FLOATING_SHADOW },
});
