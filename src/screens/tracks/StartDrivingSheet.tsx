import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

// React Native's own ScrollView loses its gesture to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Button from '@components/Button';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useLoadState } from '@hooks/useCollection';
import { useMachines } from '@hooks/useMachines';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { type LocalTrackSession, useTrackSessions } from '@hooks/useTracks';

import MachineRow from '../machines/MachineRow';
import NoMachinesState from '../machines/NoMachinesState';
import { useStartDriving } from './useStartDriving';

// A long list scrolls by itself, so that Start stays in view.
const LIST_HEIGHT_RATIO = 0.39;

export default function StartDrivingSheet({ onClose }: { onClose(): void }): ReactElement {
    const { user } = useMe();
    const machines = useMachines().filter((machine) => !machine.archived);
    const loadState = useLoadState(useServices().machines.collection);
    const sessions = useTrackSessions();
    const { isSharingOn } = useSharingStatus();
    const start = useStartDriving(onClose);
    const { height: windowHeight } = useWindowDimensions();
    const [pickedId, setPickedId] = useState<string>();

    const findActiveSession = (id: string): LocalTrackSession | undefined =>
        sessions.find(({ machineId, state }) => machineId === id && state === 'active');
    const lastDrivenId = sessions.filter(({ driverId }) => driverId === user.id).at(-1)?.machineId;
    const suggestedMachine = machines.find(
        ({ id }) => (id === lastDrivenId || machines.length === 1) && !findActiveSession(id),
    );
    const selectedId = pickedId ?? suggestedMachine?.id;

    if (machines.length === 0) {
        return (
            <Sheet onClose={onClose}>
                <SheetHeader title='Start driving' onClose={onClose} />
                {loadState.isLoaded ? (
                    <NoMachinesState />
                ) : (
                    <LoadingState loadState={loadState} errorTitle='Machines could not be loaded' />
                )}
            </Sheet>
        );
    }
    return (
        <Sheet onClose={onClose}>
            <SheetHeader title='Start driving' subtitle='Which machine are you on?' onClose={onClose} />
            <OfflineStrip text='You can start, and the track is sent later.' />
            <ScrollView role='radiogroup' aria-label='Machine' style={{ maxHeight: windowHeight * LIST_HEIGHT_RATIO }}>
                {/* A machine in use stays selectable, because its last driver's Stop may not have arrived yet. */}
                {machines.map((machine) => (
                    <MachineRow
                        key={machine.id}
                        machine={machine}
                        driverId={findActiveSession(machine.id)?.driverId}
                        selection={{ role: 'radio', isSelected: machine.id === selectedId }}
                        onPress={() => setPickedId(machine.id)}
                    />
                ))}
            </ScrollView>
            <ActionBar>
                <AppText variant='label' color='muted' isCentered>
                    {isSharingOn
                        ? 'Your team sees your track while you drive.'
                        : 'Start also turns on location sharing.'}
                </AppText>
                <Button
                    label='Start'
                    icon='play'
                    isDisabled={!selectedId}
                    isBusy={start.isRunning}
                    onPress={() => selectedId && start.runAction(selectedId)}
                />
            </ActionBar>
        </Sheet>
    );
}
