import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { type Tone, TONES } from '@util/theme';

import Icon, { type IconSource } from './Icon';

interface IconTileProps {
    icon: IconSource;
    size?: number;
    iconSize?: number;
    tone?: Tone;
    /** Replaces the tone, for the color of a machine or placemark type. */
    customColors?: { foreground: string; background: string };
    isRound?: boolean;
}

/** An icon on a rounded square or a circle. */
export default function IconTile({
    icon,
    size = 40,
    iconSize = Math.round(size * 0.55),
    tone = 'primary',
    customColors,
    isRound,
}: IconTileProps): ReactElement {
    const colors = useColors();
    const backgroundColor = customColors?.background ?? colors[TONES[tone].background];
    const color = customColors?.foreground ?? colors[TONES[tone].foreground];
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3), backgroundColor },
            ]}
        >
            <Icon source={icon} color={color} size={iconSize} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
