import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import ActionBar from '@components/ActionBar';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import StackHeader from '@components/StackHeader';
import { useLoadState } from '@hooks/useCollection';
import { useMachines } from '@hooks/useMachines';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useActiveSessions } from '@hooks/useTracks';
import type { LocalMachine } from '@services/machines/pendingMachines';

import { useShowTrack } from '../tracks/useShowTrack';
import AddMachineButton from './AddMachineButton';
import MachineRow from './MachineRow';
import NoMachinesState from './NoMachinesState';

export default function MachineListScreen(): ReactElement {
    const machines = useMachines();
    const loadState = useLoadState(useServices().machines.collection);

    function renderContent(): ReactElement {
        if (machines.length > 0) return <MachineList machines={machines} />;
        if (loadState.isLoaded) return <NoMachinesState />;
        return <LoadingState loadState={loadState} errorTitle='Machines could not be loaded' />;
    }

    return (
        <Screen>
            <StackHeader title='Machines' />
            <OfflineStrip />
            {renderContent()}
        </Screen>
    );
}

function MachineList({ machines }: { machines: LocalMachine[] }): ReactElement {
    const navigation = useNavigation();
    const isAdmin = useMe().membership?.role === 'admin';
    const activeSessions = useActiveSessions();
    const showTrack = useShowTrack();
    const sections = [
        { title: 'On the farm', data: machines.filter((machine) => !machine.archived) },
        { title: 'Archived', data: machines.filter((machine) => machine.archived) },
    ].filter((section) => section.data.length > 0);

    function renderRow({ item: machine }: { item: LocalMachine }): ReactElement {
        const session = activeSessions.find(({ machineId }) => machineId === machine.id);
        const openEditor = (): void => navigation.navigate('MachineEditor', { machineId: machine.id });
        const onPress = isAdmin ? openEditor : session && (() => showTrack(session.id));
        return <MachineRow machine={machine} driverId={session?.driverId} onPress={onPress} />;
    }

    return (
        <>
            <SectionList
                sections={sections}
                keyExtractor={(machine) => machine.id}
                stickySectionHeadersEnabled={false}
                renderSectionHeader={({ section }) => (
                    <SectionHeader title={section.title} count={section.data.length} />
                )}
                renderItem={renderRow}
            />
            {isAdmin && (
                <ActionBar>
                    <AddMachineButton />
                </ActionBar>
            )}
        </>
    );
}
