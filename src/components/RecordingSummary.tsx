import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { useMachine } from '@hooks/useMachines';
import { useActiveRecording } from '@hooks/useRecording';
import { getRecordedSession } from '@services/recording/recording';
import { SPACING } from '@util/theme';
import { formatTrackDistance } from '@util/trackFormat';

import AppText from './AppText';
import Icon from './Icon';
import { MACHINE_KINDS } from './machineKinds';

/** The machine and distance of the user's session, on one line. */
export default function RecordingSummary(): ReactElement | null {
    const colors = useColors();
    const recording = useActiveRecording();
    const machine = useMachine(recording?.session.machineId);
    if (!recording || !machine) return null;

    const textProps = { variant: 'label', color: 'primary' } as const;
    return (
        <View style={styles.summary}>
            <Icon source={MACHINE_KINDS[machine.kind].icon} color={colors.primary} size={16} />
            <AppText {...textProps} numberOfLines={1} style={styles.name}>
                {machine.name}
            </AppText>
            <AppText {...textProps} style={styles.distance}>
                · {formatTrackDistance(getRecordedSession(recording).distanceM)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    name: { flexShrink: 1 },
    distance: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
