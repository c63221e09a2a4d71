import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import FloatingCard from '@components/FloatingCard';
import IconTile from '@components/IconTile';
import SwitchIndicator from '@components/SwitchIndicator';
import Touchable from '@components/Touchable';
import { useMe } from '@hooks/useMe';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { SPACING, type Tone } from '@util/theme';

import { useToggleSharing } from './useToggleSharing';

const LABEL = 'Share my location';

/** The whole card is the switch. A user without a farm has nobody to share with, and no card. */
export default function SharingCard(): ReactElement | null {
    const { farm } = useMe();
    const { isSharingOn, isInterrupted, problem } = useSharingStatus();
    const toggleSharing = useToggleSharing();
    if (!farm) return null;

    function describeStatus(farmName: string): { tone: Tone; text: string } {
        if (!isSharingOn) return { tone: 'neutral', text: 'Off on this phone' };
        if (isInterrupted) return { tone: 'warning', text: 'On, but not updating' };
        if (problem === 'foregroundOnly') return { tone: 'primary', text: 'Only while the app is open' };
        return { tone: 'primary', text: `Visible to ${farmName}` };
    }

    const { tone, text } = describeStatus(farm.name);
    return (
        <FloatingCard style={styles.card}>
            <Touchable
                role='switch'
                aria-label={LABEL}
                aria-checked={isSharingOn}
                accessibilityHint={text}
                onPress={() => toggleSharing()}
                style={styles.row}
            >
                <IconTile icon={isSharingOn ? 'navigate' : 'navigate-outline'} tone={tone} />
                <View style={styles.texts}>
                    <AppText weight='semibold'>{LABEL}</AppText>
                    <AppText variant='label' color={isInterrupted ? 'warning' : 'muted'} numberOfLines={1}>
                        {text}
                    </AppText>
                </View>
                <SwitchIndicator isOn={isSharingOn} />
            </Touchable>
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    row: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        paddingHorizontal: SPACING.m,
        paddingVertical: SPACING.s,
    },
    texts: { flex: 1 },
});
