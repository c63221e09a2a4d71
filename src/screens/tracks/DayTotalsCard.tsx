import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { millisecondsInMinute } from 'date-fns/constants';

import AppText from '@components/AppText';
import FloatingCard from '@components/FloatingCard';
import { useLoadState } from '@hooks/useCollection';
import { useNowMs } from '@hooks/useNowMs';
import { useServices } from '@hooks/useServices';
import { type LocalTrackSession, useTrackFilter } from '@hooks/useTracks';
import { getMachineTotals, type MachineTotal } from '@services/tracks/trackFilter';
import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';
import { formatDay } from '@util/time';
import { formatTrackDistance } from '@util/trackFormat';

import MachineTotalRow from './MachineTotalRow';
import MachineTracksSheet from './MachineTracksSheet';
import StartDrivingButton from './StartDrivingButton';
import TrackListStatus from './TrackListStatus';
import { useDaySessions } from './useDaySessions';
import { useShowTrack } from './useShowTrack';

// The compact height cuts the second row, which shows that the list scrolls.
const MAX_LIST_HEIGHTS = { compact: 116, expanded: 270 };

/** Lists each machine's distance for the map's track filter. */
export default function DayTotalsCard({ isCompact = false }: { isCompact?: boolean }): ReactElement {
    const { tracks } = useServices();
    const filter = useTrackFilter();
    const nowMs = useNowMs(millisecondsInMinute);
    const loadState = useLoadState(filter.mode === 'date' ? tracks.dateSessions : tracks.currentSessions);
    const sessions = useDaySessions();
    const showTrack = useShowTrack();
    const maxHeight = MAX_LIST_HEIGHTS[isCompact ? 'compact' : 'expanded'];
    const [openMachineId, setOpenMachineId] = useState<string | null>(null);

    // Until a chosen date is loaded, the cached sessions that overlap it would give incomplete totals.
    const totals = loadState.isLoaded ? getMachineTotals(sessions) : [];
    const openTotal = totals.find((total) => total.machineId === openMachineId);
    const distanceM = totals.reduce((sum, total) => sum + total.distanceM, 0);
    const dayText = formatDay(filter.mode === 'date' ? filter.dayMs : nowMs, nowMs);

    function openMachine({ machineId, sessions: [first, ...others] }: MachineTotal<LocalTrackSession>): void {
        if (first && others.length === 0) void showTrack(first.id);
        else setOpenMachineId(machineId);
    }

    return (
        <FloatingCard style={styles.card}>
            <View style={styles.header}>
                <AppText role='heading' variant='heading'>
                    {filter.mode === 'active' ? 'Driving now' : dayText}
                </AppText>
                {totals.length > 0 && (
                    <AppText variant='label' color='muted'>
                        {formatCount(sessions.length, 'track')} · {formatTrackDistance(distanceM)}
                    </AppText>
                )}
            </View>
            {totals.length > 0 && loadState.errorText !== undefined && (
                <AppText variant='label' color='warning' style={styles.warning}>
                    Not up to date. Some tracks may be missing.
                </AppText>
            )}
            <ScrollView style={totals.length > 0 && { maxHeight }}>
                {totals.length === 0 && <TrackListStatus loadState={loadState} mode={filter.mode} />}
                {totals.map((total, index) => (
                    <MachineTotalRow
                        key={total.machineId}
                        total={total}
                        hasSeparator={index < totals.length - 1}
                        onPress={() => openMachine(total)}
                    />
                ))}
                {filter.mode !== 'date' && <StartDrivingButton style={styles.button} />}
            </ScrollView>
            {openTotal && (
                <MachineTracksSheet total={openTotal} dayText={dayText} onClose={() => setOpenMachineId(null)} />
            )}
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingHorizontal: 0, paddingBottom: SPACING.xs },
    warning: { paddingHorizontal: SPACING.l },
    button: { marginHorizontal: SPACING.m, marginBottom: SPACING.s },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.s,
        paddingHorizontal: SPACING.l,
    },
});
