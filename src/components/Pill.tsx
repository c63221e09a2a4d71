import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SPACING, type Tone, TONES } from '@util/theme';

import AppText from './AppText';
import Icon, { type IconSource } from './Icon';

interface PillProps {
    label: string;
    icon?: IconSource;
    tone?: Tone;
}

/** A small status label. */
export default function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactElement {
    const colors = useColors();
    const { foreground, background } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
            {icon && <Icon source={icon} color={colors[foreground]} size={14} />}
            <AppText variant='caption' weight='semibold' color={foreground}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.s,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.pill,
    },
});
