import type { ReactElement } from 'react';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import ListRow from '@components/ListRow';
import MachineTile from '@components/MachineTile';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useMachine } from '@hooks/useMachines';
import { useMember } from '@hooks/useTeam';
import type { LocalTrackSession } from '@hooks/useTracks';
import type { MachineTotal } from '@services/tracks/trackFilter';
import { FORMER_MEMBER_NAME } from '@util/text';
import { formatTime } from '@util/time';
import { formatTrackDistance } from '@util/trackFormat';

import { useShowTrack } from './useShowTrack';

interface MachineTracksSheetProps {
    total: MachineTotal<LocalTrackSession>;
    dayText: string;
    onClose(): void;
}

/** Lists one machine's tracks of a day. */
export default function MachineTracksSheet({ total, dayText, onClose }: MachineTracksSheetProps): ReactElement {
    const machine = useMachine(total.machineId);
    const showTrack = useShowTrack();

    function openTrack(sessionId: string): void {
        onClose();
        void showTrack(sessionId);
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader
                title={machine?.name ?? 'Machine'}
                subtitle={`${dayText} · ${formatTrackDistance(total.distanceM)}`}
                leading={<MachineTile machine={machine} size={56} />}
                onClose={onClose}
            />
            {total.sessions.map((session) => (
                <SessionRow key={session.id} session={session} onPress={() => openTrack(session.id)} />
            ))}
        </Sheet>
    );
}

function SessionRow({ session, onPress }: { session: LocalTrackSession; onPress(): void }): ReactElement {
    const driver = useMember(session.driverId);
    return (
        <ListRow
            title={`${formatTime(session.startedAt)} – ${session.endedAt ? formatTime(session.endedAt) : 'now'}`}
            subtitle={driver?.displayName ?? FORMER_MEMBER_NAME}
            leading={<Avatar person={driver} />}
            trailing={<AppText weight='semibold'>{formatTrackDistance(session.distanceM)}</AppText>}
            hasChevron
            onPress={onPress}
        />
    );
}
