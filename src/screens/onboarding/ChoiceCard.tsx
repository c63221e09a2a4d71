import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Icon, { type IconSource } from '@components/Icon';
import IconTile from '@components/IconTile';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { RADII, SIZES, SPACING } from '@util/theme';

interface ChoiceCardProps {
    icon: IconSource;
    title: string;
    text: string;
    /** Makes the whole card a button, for a choice without a form. */
    onPress?(): void;
    isBusy?: boolean;
    children?: ReactNode;
}

/** One of the choices of Farm setup. */
export default function ChoiceCard({ icon, title, text, onPress, isBusy, children }: ChoiceCardProps): ReactElement {
    const colors = useColors();
    const cardStyle = [styles.card, { borderColor: colors.border }];
    const header = (
        <View style={styles.header}>
            <IconTile icon={icon} size={SIZES.touchTarget} />
            <View style={styles.texts}>
                <AppText variant='heading'>{title}</AppText>
                <AppText variant='label' color='muted'>
                    {text}
                </AppText>
            </View>
            {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
            {onPress && !isBusy && <Icon source='chevron-forward' color={colors.muted} size={20} />}
        </View>
    );

    if (onPress) {
        return (
            <Touchable aria-busy={isBusy} onPress={() => onPress()} style={cardStyle}>
                {header}
            </Touchable>
        );
    }
    return (
        <View style={cardStyle}>
            {header}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.m, padding: SPACING.l, borderWidth: 1, borderRadius: RADII.card },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    texts: { flex: 1 },
});
