import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@util/theme';

import AppText from './AppText';
import IconButton from './IconButton';

interface SheetHeaderProps {
    title: string;
    /** A string is shown as muted text. */
    subtitle?: ReactNode;
    leading?: ReactNode;
    onClose(): void;
}

export default function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
    // A screen reader does not notice by itself that a sheet has opened.
    const announceTitle = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(title));
    useEffect(() => {
        announceTitle();
    }, []);

    return (
        <View style={styles.header}>
            {leading}
            <View style={styles.texts}>
                <AppText role='heading' variant='title' numberOfLines={2}>
                    {title}
                </AppText>
                {typeof subtitle === 'string' ? (
                    <AppText variant='label' color='muted'>
                        {subtitle}
                    </AppText>
                ) : (
                    subtitle
                )}
            </View>
            <IconButton icon='close' label='Close' variant='neutral' onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        paddingHorizontal: SPACING.l,
        paddingBottom: SPACING.m,
    },
    texts: { flex: 1 },
});
