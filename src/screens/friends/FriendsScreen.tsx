import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Button from '@components/Button';
import FriendCodeCard from '@components/FriendCodeCard';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import StackHeader from '@components/StackHeader';
import { useLoadState } from '@hooks/useCollection';
import { useFriendships } from '@hooks/useFriends';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

import ClientFarmRow from './ClientFarmRow';
import FriendRequestCard from './FriendRequestCard';
import FriendsEmptyState from './FriendsEmptyState';
import ProviderRow from './ProviderRow';

export default function FriendsScreen(): ReactElement {
    const navigation = useNavigation();
    const { user, membership } = useMe();
    const loadState = useLoadState(useServices().friends.friendships);
    const friendships = useFriendships();
    const isAdmin = membership?.role === 'admin';
    const farmFriendships = friendships.filter(({ providerUserId }) => providerUserId !== user.id);
    const ownFriendships = friendships.filter(({ providerUserId }) => providerUserId === user.id);
    const receivedRequests = ownFriendships.filter(({ status }) => status === 'pending');
    const clientFriendships = ownFriendships.filter(({ status }) => status === 'accepted');

    return (
        <Screen>
            <StackHeader title='Friends' />
            <OfflineStrip text='Friends can’t be changed right now.' />
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.cards}>
                    {receivedRequests.map((friendship) => (
                        <FriendRequestCard key={friendship.id} friendship={friendship} />
                    ))}
                    <FriendCodeCard />
                </View>
                {clientFriendships.length > 0 && (
                    <SectionHeader title='Farms you work for' count={clientFriendships.length} />
                )}
                {clientFriendships.map((friendship) => (
                    <ClientFarmRow key={friendship.id} friendship={friendship} />
                ))}
                {farmFriendships.length > 0 && (
                    <>
                        <SectionHeader title='Service providers' count={farmFriendships.length} />
                        {farmFriendships.map((friendship) => (
                            <ProviderRow key={friendship.id} friendship={friendship} canRemove={isAdmin} />
                        ))}
                        <AppText variant='label' color='muted' style={styles.footnote}>
                            Friends can chat, take tasks and see the placemarks shared with them. They never see
                            positions.
                            {!isAdmin && ' An admin adds and removes them.'}
                        </AppText>
                    </>
                )}
                {!loadState.isLoaded && <LoadingState loadState={loadState} errorTitle='Friends could not be loaded' />}
                {loadState.isLoaded && friendships.length === 0 && <FriendsEmptyState role={membership?.role} />}
            </ScrollView>
            {isAdmin && (
                <ActionBar>
                    <Button
                        label='Add a friend'
                        icon='person-add'
                        onPress={() => navigation.navigate('AddFriend', { farmId: membership.farmId })}
                    />
                </ActionBar>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    cards: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingVertical: SPACING.xs },
    footnote: { padding: SPACING.l },
});
