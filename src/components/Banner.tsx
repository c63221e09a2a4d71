import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING, TONES } from '@util/theme';

import AppText from './AppText';
import Button from './Button';
import Icon, { type IconSource } from './Icon';
import IconButton from './IconButton';

interface BannerProps {
    icon: IconSource;
    title: string;
    text?: string;
    tone?: 'warning' | 'danger' | 'primary';
    action?: { label: string; onPress(): void };
    /** Shows the action as an arrow in place of the icon and the button, which leaves the width to the texts. */
    isCompact?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Names a problem and offers its remedy. */
export default function Banner(props: BannerProps): ReactElement {
    const { icon, title, text, tone = 'warning', action, isCompact, style } = props;
    const colors = useColors();
    const { foreground, background } = TONES[tone];
    return (
        <View role='alert' style={[styles.banner, { backgroundColor: colors[background] }, style]}>
            {!(action && isCompact) && <Icon source={icon} color={colors[foreground]} size={24} />}
            <View style={styles.texts}>
                <AppText weight='semibold' color={foreground}>
                    {title}
                </AppText>
                {text !== undefined && <AppText variant='label'>{text}</AppText>}
            </View>
            {action && isCompact && <IconButton {...action} icon='arrow-forward' variant={tone} />}
            {action && !isCompact && <Button {...action} variant={tone} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACING.m,
        padding: SPACING.m,
        borderRadius: RADII.control,
    },
    texts: { flexGrow: 1, flexBasis: SIZES.textBesideButton },
    action: { minHeight: SIZES.touchTarget },
});
