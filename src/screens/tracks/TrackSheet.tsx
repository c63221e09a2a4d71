import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import DeliveryMark from '@components/DeliveryMark';
import IconButton from '@components/IconButton';
import ListRow from '@components/ListRow';
import MachineTile from '@components/MachineTile';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import StatisticsPanel from '@components/StatisticsPanel';
import { useMachine } from '@hooks/useMachines';
import { useMe } from '@hooks/useMe';
import { useNowMs } from '@hooks/useNowMs';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';
import { useMember } from '@hooks/useTeam';
import { type LocalTrackSession, useTrackSessions } from '@hooks/useTracks';
import { FORMER_MEMBER_NAME } from '@util/text';
import { SPACING } from '@util/theme';
import { formatDay } from '@util/time';
import { formatTrackDistance } from '@util/trackFormat';

import EndSessionButton from './EndSessionButton';
import { getTrackStatistics } from './trackStatistics';

interface TrackSheetProps {
    sessionId: string;
    onClose(): void;
    onHeightChange?(height: number): void;
}

const DURATION_UPDATE_INTERVAL_MS = 10_000;

/** The details of one track. It is also the summary after Stop. */
export default function TrackSheet({ sessionId, onClose, onHeightChange }: TrackSheetProps): ReactElement | null {
    const session = useTrackSessions().find(({ id }) => id === sessionId);
    const machine = useMachine(session?.machineId);
    const nowMs = useNowMs(DURATION_UPDATE_INTERVAL_MS);
    const isMissing = session === undefined;

    useEffect(() => {
        if (isMissing) onClose();
    }, [isMissing, onClose]);

    if (isMissing) return null;
    return (
        <Sheet onClose={onClose} onHeightChange={onHeightChange} hasBackdrop={false} maxHeightRatio={0.55}>
            <SheetHeader
                title={formatTrackDistance(session.distanceM)}
                subtitle={
                    <AppText variant='label' color='muted' numberOfLines={2}>
                        <AppText variant='label' weight='semibold'>
                            {machine?.name ?? 'Machine'}
                        </AppText>
                        {` · ${formatDay(session.startedAt, nowMs)}`}
                    </AppText>
                }
                leading={<MachineTile machine={machine} size={56} />}
                onClose={onClose}
            />
            <View style={styles.inset}>
                <StatisticsPanel statistics={getTrackStatistics(session, nowMs)} />
            </View>
            <DriverRow session={session} />
            <EndSessionButton session={session} style={styles.inset} />
        </Sheet>
    );
}

function DriverRow({ session }: { session: LocalTrackSession }): ReactElement {
    const { user } = useMe();
    const driver = useMember(session.driverId);
    const openDirectChat = useOpenDirectChat();
    const chatButton = driver && driver.userId !== user.id && (
        <IconButton
            icon='chatbubble'
            label={`Chat with ${driver.displayName}`}
            variant='secondary'
            onPress={() => openDirectChat(driver)}
        />
    );
    return (
        <ListRow
            title={driver?.displayName ?? FORMER_MEMBER_NAME}
            subtitle={session.state === 'active' ? 'Driving now' : 'Driver'}
            leading={<Avatar person={driver} size={44} />}
            trailing={session.isUnsent ? <DeliveryMark state='pending' /> : chatButton}
            hasSeparator={false}
        />
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: SPACING.l },
});
