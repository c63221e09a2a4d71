import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@hooks/useColors';
import {
    type ColorName,
    FONT_FAMILIES,
    type FontWeight,
    MAX_FONT_SCALE,
    TEXT_STYLES,
    type TextVariant,
} from '@util/theme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    /** Overrides the weight of the variant. */
    weight?: FontWeight;
    color?: ColorName;
    isCentered?: boolean;
}

export default function AppText({
    variant = 'body',
    weight,
    color = 'text',
    isCentered,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                TEXT_STYLES[variant],
                { color: colors[color] },
                weight && { fontFamily: FONT_FAMILIES[weight] },
                variant === 'display' && { fontVariant: ['tabular-nums'] },
                isCentered && { textAlign: 'center' },
                style,
            ]}
            {...textProps}
        />
    );
}
