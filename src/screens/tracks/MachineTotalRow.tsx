import type { ReactElement } from 'react';

import AppText from '@components/AppText';
import ListRow from '@components/ListRow';
import MachineTile from '@components/MachineTile';
import { useMachine } from '@hooks/useMachines';
import { useMember } from '@hooks/useTeam';
import type { LocalTrackSession } from '@hooks/useTracks';
import type { MachineTotal } from '@services/tracks/trackFilter';
import { formatCount, FORMER_MEMBER_NAME, getFirstName } from '@util/text';
import { formatTrackDistance } from '@util/trackFormat';

interface MachineTotalRowProps {
    total: MachineTotal<LocalTrackSession>;
    hasSeparator: boolean;
    onPress(): void;
}

export default function MachineTotalRow({ total, ...rowProps }: MachineTotalRowProps): ReactElement {
    const machine = useMachine(total.machineId);
    const activeSession = total.sessions.find((session) => session.state === 'active');
    const driver = useMember((activeSession ?? total.sessions[0])?.driverId);

    function describeSessions(): string {
        if (activeSession && driver) return `${getFirstName(driver.displayName)} is driving`;
        if (total.sessions.length > 1) return formatCount(total.sessions.length, 'track');
        return driver?.displayName ?? FORMER_MEMBER_NAME;
    }

    return (
        <ListRow
            title={machine?.name ?? 'Machine'}
            subtitle={
                <AppText variant='label' color={activeSession ? 'primary' : 'muted'} numberOfLines={2}>
                    {describeSessions()}
                </AppText>
            }
            leading={<MachineTile machine={machine} />}
            trailing={<AppText weight='semibold'>{formatTrackDistance(total.distanceM)}</AppText>}
            hasChevron
            {...rowProps}
        />
    );
}
