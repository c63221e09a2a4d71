import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { SPACING, TONES } from '@util/theme';

import AppText from './AppText';
import Icon from './Icon';
import { LOCATION_PROBLEM_TEXTS } from './locationProblemTexts';
import RecordingSummary from './RecordingSummary';
import Touchable from './Touchable';

/** The strip below a screen while sharing is on. */
export default function SharingNotice({ onPress }: { onPress(): void }): ReactElement | null {
    const colors = useColors();
    const { isSharingOn, isInterrupted, problem } = useSharingStatus();
    if (!isSharingOn) return null;

    // Each screen reports a missing connection itself.
    const warning = isInterrupted && problem && problem !== 'offline' ? LOCATION_PROBLEM_TEXTS[problem] : null;
    const { foreground, background } = TONES[warning ? 'warning' : 'primary'];
    return (
        <Touchable
            accessibilityHint='Opens the map'
            onPress={onPress}
            style={[styles.notice, { backgroundColor: colors[background] }]}
        >
            <Icon source={warning?.icon ?? 'navigate'} color={colors[foreground]} size={18} />
            <View style={styles.texts}>
                <AppText variant='label' weight='semibold' color={foreground}>
                    {warning ? 'Your location is not updating' : 'Sharing your location'}
                </AppText>
                {warning ? (
                    <AppText variant='caption' color={foreground}>
                        {warning.title}
                    </AppText>
                ) : (
                    <RecordingSummary />
                )}
            </View>
            <Icon source='chevron-forward' color={colors[foreground]} size={18} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m, paddingHorizontal: SPACING.l },
    texts: { flex: 1, paddingVertical: SPACING.xs },
});
