import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Pill from '@components/Pill';
import { useFriendRequestCount, useFriendships } from '@hooks/useFriends';
import { useMachines } from '@hooks/useMachines';
import { useMe } from '@hooks/useMe';
import { useMembers } from '@hooks/useTeam';
import { formatCount } from '@util/text';

import MenuRow from './MenuRow';

/** The rows of More that lead to the farm's members, machines and friends. */
export default function FarmMenu(): ReactElement {
    const navigation = useNavigation();
    const { farm } = useMe();
    const memberCount = useMembers().length;
    const machineCount = useMachines().filter((machine) => !machine.archived).length;
    const friendships = useFriendships();
    const requestCount = useFriendRequestCount();

    return (
        <>
            {farm ? (
                <>
                    <MenuRow
                        icon='people'
                        title='Members'
                        count={memberCount}
                        hasChevron
                        onPress={() => navigation.navigate('Members')}
                    />
                    <MenuRow
                        icon={{ material: 'tractor' }}
                        title='Machines'
                        count={machineCount}
                        hasChevron
                        onPress={() => navigation.navigate('Machines')}
                    />
                </>
            ) : (
                <MenuRow
                    icon={{ material: 'barn' }}
                    title='Create or join a farm'
                    hasChevron
                    onPress={() => navigation.navigate('FarmSetup')}
                />
            )}
            <MenuRow
                icon='construct'
                title='Friends'
                count={friendships.length}
                trailing={requestCount > 0 && <Pill label={formatCount(requestCount, 'request')} tone='info' />}
                hasChevron
                hasSeparator={false}
                onPress={() => navigation.navigate('Friends')}
            />
        </>
    );
}
