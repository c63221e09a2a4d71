import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import StackHeader from '@components/StackHeader';
import { useLoadState } from '@hooks/useCollection';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useMember, useMembers } from '@hooks/useTeam';

import InviteSection from './InviteSection';
import LeaveFarmRow from './LeaveFarmRow';
import MemberActionsSheet from './MemberActionsSheet';
import MemberRow from './MemberRow';
import NoMembersState from './NoMembersState';

export default function MembersScreen(): ReactElement | null {
    const { farm, membership } = useMe();
    const members = useMembers();
    const loadState = useLoadState(useServices().team.members);
    const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
    const selectedMember = useMember(selectedUserId);
    if (!farm) return null;

    return (
        <Screen>
            <StackHeader title='Members' />
            <OfflineStrip text='You need one to change members.' />
            {loadState.isLoaded ? (
                <FlatList
                    data={members}
                    keyExtractor={(member) => member.userId}
                    renderItem={({ item }) => <MemberRow member={item} onSelect={setSelectedUserId} />}
                    ListHeaderComponent={
                        <>
                            {membership?.role === 'admin' && <InviteSection farm={farm} />}
                            <SectionHeader title={farm.name} count={members.length} />
                        </>
                    }
                    ListFooterComponent={
                        <>
                            {members.length === 1 && <NoMembersState />}
                            <LeaveFarmRow farm={farm} memberCount={members.length} />
                        </>
                    }
                />
            ) : (
                <LoadingState loadState={loadState} errorTitle='Members could not be loaded' />
            )}
            {selectedMember && (
                <MemberActionsSheet farm={farm} member={selectedMember} onClose={() => setSelectedUserId(null)} />
            )}
        </Screen>
    );
}
