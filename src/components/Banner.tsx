import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING, TONES } from '@util/theme';

import AppText from './AppText';
import Button from './Button';
import Icon, { type IconSource } from './Icon';

interface BannerProps {
    icon: IconSource;
    title: string;
    text?: string;
    tone?: 'warning' | 'danger' | 'primary';
    action?: { label: string; onPress(): void };
    style?: StyleProp<ViewStyle>;
}

/** Names a problem and offers its remedy. */
export default function Banner({ icon, title, text, tone = 'warning', action, style }: BannerProps): ReactElement {
    const colors = useColors();
    const { foreground, background } = TONES[tone];
    return (
        <View role='alert' style={[styles.banner, { backgroundColor: colors[background] }, style]}>
            <Icon source={icon} color={colors[foreground]} size={24} />
            <View style={styles.texts}>
                <AppText weight='semibold' color={foreground}>
                    {title}
                </AppText>
                {text !== undefined && <AppText variant='label'>{text}</AppText>}
            </View>
            {action && <Button {...action} variant={tone} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        padding: SPACING.m,
        borderRadius: RADII.control,
    },
    texts: { flex: 1 },
    action: { minHeight: SIZES.touchTarget, maxWidth: '40%' },
});
