import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import FloatingCard from '@components/FloatingCard';
import Icon from '@components/Icon';
import MachineTile from '@components/MachineTile';
import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useConfirmation } from '@hooks/useConfirmation';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useMachine } from '@hooks/useMachines';
import { useActiveRecording } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';
import type { Recording } from '@services/recording/recording';
import { SPACING } from '@util/theme';
import { formatTime } from '@util/time';

import DrivingFigures from './DrivingFigures';
import GpsQualityPill from './GpsQualityPill';
import { useShowTrack } from './useShowTrack';

/** The user's session in progress, with Stop. */
export default function DrivingCard({ isCompact = false }: { isCompact?: boolean }): ReactElement | null {
    const services = useServices();
    const recording = useActiveRecording();
    const machine = useMachine(recording?.session.machineId);
    const { access } = useLocationAccess();
    const requestConfirmation = useConfirmation();
    const showTrack = useShowTrack();
    const machineName = machine?.name ?? 'Machine';

    const stop = useAction(async (sessionId: string) => {
        const isConfirmed = await requestConfirmation({
            title: 'Stop driving?',
            text: `Your track is saved, and ${machineName} becomes free for others.`,
            confirmLabel: 'Stop and save',
            cancelLabel: 'Keep driving',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await services.recording.stopRecording();
        services.platform.device.playHapticFeedback();
        await showTrack(sessionId);
    });

    if (!recording) return null;
    return (
        <FloatingCard style={isCompact && styles.compactCard}>
            <View style={styles.header}>
                <MachineTile machine={machine} size={44} />
                <View style={styles.texts}>
                    <AppText role='heading' variant='heading' numberOfLines={1}>
                        {machineName}
                    </AppText>
                    <RecordingStatus recording={recording} />
                </View>
                <GpsQualityPill isCompact={isCompact} />
            </View>
            {recording.conflictText !== null && (
                <AppText variant='label' color='warning'>
                    {recording.conflictText}. Your track is sent later.
                </AppText>
            )}
            {access?.isBackgroundAllowed === false && (
                <AppText variant='label' color='warning'>
                    Keep the app open. The screen stays on.
                </AppText>
            )}
            <DrivingFigures recording={recording} isCompact={isCompact} />
            <Button label='Stop' icon='stop' variant='danger' onPress={() => stop.runAction(recording.session.id)} />
        </FloatingCard>
    );
}

function RecordingStatus({ recording: { isConfirmed, session } }: { recording: Recording }): ReactElement {
    const colors = useColors();
    return (
        <View style={styles.status}>
            {isConfirmed ? (
                <Icon source='ellipse' color={colors.danger} size={10} />
            ) : (
                <Icon source='time-outline' color={colors.warning} size={16} />
            )}
            <AppText variant='label' color={isConfirmed ? 'muted' : 'warning'} style={styles.texts}>
                {isConfirmed ? `Since ${formatTime(session.startedAt)}` : 'Not confirmed'}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    compactCard: { gap: SPACING.s },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    texts: { flex: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
