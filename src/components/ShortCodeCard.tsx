import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useCopyText } from '@hooks/useCopyText';
import { useServices } from '@hooks/useServices';
import { formatShortCode } from '@util/text';
import { RADII, SPACING } from '@util/theme';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Touchable from './Touchable';

interface ShortCodeCardProps {
    label: string;
    code: string;
    /** The message that Share sends. It includes the code. */
    shareText: string;
    style?: StyleProp<ViewStyle>;
}

/** An invite code or friend code. A tap on the code copies it. */
export default function ShortCodeCard({ label, code, shareText, style }: ShortCodeCardProps): ReactElement {
    const { platform } = useServices();
    const colors = useColors();
    const sharing = useAction(() => platform.device.shareText(shareText));
    const copyText = useCopyText('Code copied');

    return (
        <View style={[styles.card, { backgroundColor: colors.primarySoft }, style]}>
            <Touchable
                aria-label={`Copy ${label}: ${[...code].join(' ')}`}
                onPress={() => copyText(code)}
                style={styles.texts}
            >
                <AppText variant='label' weight='semibold' color='primary' numberOfLines={2}>
                    {label}
                </AppText>
                <View style={styles.codeRow}>
                    <AppText variant='title' maxFontSizeMultiplier={1.4} style={styles.code}>
                        {formatShortCode(code)}
                    </AppText>
                    <Icon source='copy-outline' color={colors.primary} size={18} />
                </View>
            </Touchable>
            <Button label='Share' icon='share-outline' onPress={sharing.runAction} style={styles.share} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.s,
        padding: SPACING.l,
        borderRadius: RADII.card,
    },
    // The button fills the width only when it has wrapped to a line of its own.
    texts: { flexGrow: 1000, flexShrink: 1 },
    share: { flexGrow: 1, paddingHorizontal: SPACING.m },
    codeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    code: { letterSpacing: 1 },
});
