import type { ReactElement } from 'react';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import DeliveryMark from '@components/DeliveryMark';
import ListRow from '@components/ListRow';
import { MACHINE_KINDS } from '@components/machineKinds';
import MachineTile from '@components/MachineTile';
import type { Selection } from '@components/SelectionMark';
import { useMember } from '@hooks/useTeam';
import type { LocalMachine } from '@services/machines/pendingMachines';
import { getFirstName } from '@util/text';

interface MachineRowProps {
    machine: LocalMachine;
    /** The driver of the machine's active session. */
    driverId: string | undefined;
    selection?: Selection;
    onPress?(): void;
}

/** A machine with its kind and who is driving it. */
export default function MachineRow({ machine, driverId, selection, onPress }: MachineRowProps): ReactElement {
    const driver = useMember(driverId);
    const usage = driverId ? (
        <AppText variant='label' weight='medium' color={selection ? 'warning' : 'primary'}>
            {driver ? `In use by ${getFirstName(driver.displayName)}` : 'In use'}
        </AppText>
    ) : (
        'Free'
    );

    return (
        <ListRow
            title={machine.name}
            titleColor={machine.archived ? 'muted' : 'text'}
            subtitle={
                <AppText variant='label' color='muted' numberOfLines={2}>
                    {MACHINE_KINDS[machine.kind].label}
                    {!machine.archived && <> · {usage}</>}
                </AppText>
            }
            leading={<MachineTile machine={machine} size={44} isMuted={machine.archived} />}
            trailing={
                machine.deliveryState ? (
                    <DeliveryMark state={machine.deliveryState} />
                ) : (
                    driver && <Avatar person={driver} size={32} />
                )
            }
            selection={selection}
            hasChevron={onPress && !selection}
            onPress={onPress}
        />
    );
}
