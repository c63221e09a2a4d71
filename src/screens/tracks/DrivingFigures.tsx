import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { millisecondsInSecond } from 'date-fns/constants';

import AppText from '@components/AppText';
import { useColors } from '@hooks/useColors';
import { useNowMs } from '@hooks/useNowMs';
import { getLastActivityMs, getRecordedSession, type Recording } from '@services/recording/recording';
import { SPACING } from '@util/theme';
import { formatElapsedTime, formatKilometres } from '@util/trackFormat';

interface DrivingFiguresProps {
    recording: Recording;
    /** Uses smaller figures without captions, for a short screen. */
    isCompact: boolean;
}

// The two figures fit side by side at display size up to "9:59:59" and "99.99".
const MAX_DISPLAY_CHARACTERS = 12;

/** The elapsed time and the distance, large enough to read from the driver's seat. */
export default function DrivingFigures({ recording, isCompact }: DrivingFiguresProps): ReactElement {
    const colors = useColors();
    const session = getRecordedSession(recording);
    const nowMs = Math.max(useNowMs(millisecondsInSecond), getLastActivityMs(recording));
    const elapsedText = formatElapsedTime(nowMs - Date.parse(session.startedAt));
    const distanceText = formatKilometres(session.distanceM);
    const isDisplaySize = !isCompact && elapsedText.length + distanceText.length <= MAX_DISPLAY_CHARACTERS;

    function renderFigure(label: string, value: string, unit?: string): ReactElement {
        return (
            <View accessible aria-label={[label, value, unit].join(' ').trim()} style={styles.figure}>
                {!isCompact && (
                    <AppText variant='label' weight='medium' color='muted'>
                        {label}
                    </AppText>
                )}
                <View style={styles.valueRow}>
                    <AppText variant={isDisplaySize ? 'display' : 'largeTitle'} style={styles.value}>
                        {value}
                    </AppText>
                    {unit !== undefined && (
                        <AppText variant='heading' color='muted'>
                            {unit}
                        </AppText>
                    )}
                </View>
            </View>
        );
    }

    return (
        <View style={[styles.figures, !isCompact && styles.separated, { borderColor: colors.border }]}>
            {renderFigure('Elapsed', elapsedText)}
            <View style={[styles.divider, { backgroundColor: colors.border }]} />
            {renderFigure('Distance', distanceText, 'km')}
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.m, paddingHorizontal: SPACING.xs },
    separated: { paddingTop: SPACING.m, borderTopWidth: 1 },
    figure: { flexGrow: 1 },
    divider: { width: 1 },
    valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
    value: { fontVariant: ['tabular-nums'] },
});
