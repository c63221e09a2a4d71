import type { ReactElement } from 'react';

import ListRow from '@components/ListRow';
import MachineTile from '@components/MachineTile';
import { useMachine } from '@hooks/useMachines';
import { useActiveSessions } from '@hooks/useTracks';
import { formatSessionProgress } from '@util/trackFormat';

import { useShowTrack } from './useShowTrack';

/** The machine that a member is driving, if any. It leads to the track. */
export default function MemberDrivingRow({ userId }: { userId: string }): ReactElement | null {
    const session = useActiveSessions().find(({ driverId }) => driverId === userId);
    const machine = useMachine(session?.machineId);
    const showTrack = useShowTrack();
    if (!session) return null;
    return (
        <ListRow
            title={`Driving ${machine?.name ?? 'a machine'}`}
            subtitle={formatSessionProgress(session)}
            leading={<MachineTile machine={machine} />}
            hasChevron
            hasSeparator={false}
            onPress={() => showTrack(session.id)}
        />
    );
}
