import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlacemarkType } from '@api/schema';
import PlacemarkTile from '@components/PlacemarkTile';
import { FIXED_COLORS, SIZES } from '@util/theme';

type PinSize = 'regular' | 'large';

/** frameSize is the square that holds the pin. The tip is at its bottom center. */
export const PIN_SIZES: Record<PinSize, { frameSize: number; tileSize: number }> = {
    regular: { frameSize: SIZES.touchTarget, tileSize: 30 },
    large: { frameSize: 56, tileSize: 44 },
};

const OUTLINE_WIDTH = 2;
const TIP_HEIGHT = 7;

export default function PlacemarkPin({
    type,
    size = 'regular',
}: {
    type: PlacemarkType;
    size?: PinSize;
}): ReactElement {
    const { frameSize, tileSize } = PIN_SIZES[size];
    return (
        <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
            <View style={[styles.outline, { borderRadius: tileSize * 0.3 + OUTLINE_WIDTH }]}>
                <PlacemarkTile type={type} size={tileSize} />
            </View>
            <View style={styles.tip} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'flex-end' },
    outline: { padding: OUTLINE_WIDTH, backgroundColor: FIXED_COLORS.white },
    tip: {
        borderTopWidth: TIP_HEIGHT,
        borderLeftWidth: TIP_HEIGHT - 1,
        borderRightWidth: TIP_HEIGHT - 1,
        borderTopColor: FIXED_COLORS.white,
        borderLeftColor: 'transparent',
        borderRightColor: 'transparent',
    },
});
