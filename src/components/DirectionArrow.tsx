import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@hooks/useColors';

import Icon from './Icon';

/** An arrow that points along a bearing, with north at the top. */
export default function DirectionArrow({
    bearingDegrees,
    size = 18,
}: {
    bearingDegrees: number;
    size?: number;
}): ReactElement {
    const colors = useColors();
    return (
        <View style={{ transform: [{ rotate: `${Math.round(bearingDegrees)}deg` }] }}>
            <Icon source={{ material: 'arrow-up-thick' }} color={colors.primary} size={size} />
        </View>
    );
}
