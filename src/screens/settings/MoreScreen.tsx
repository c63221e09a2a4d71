import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import FriendCodeCard from '@components/FriendCodeCard';
import InviteCodeCard from '@components/InviteCodeCard';
import NotificationBanner from '@components/NotificationBanner';
import OfflineStrip from '@components/OfflineStrip';
import Pill from '@components/Pill';
import Screen from '@components/Screen';
import SectionHeader from '@components/SectionHeader';
import TabHeader from '@components/TabHeader';
import { useRecords } from '@hooks/useCollection';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useSignOut } from '@hooks/useSignOut';
import { useUnsentCounts } from '@hooks/useUnsentCounts';
import { SPACING } from '@util/theme';

import FarmMenu from './FarmMenu';
import MenuRow from './MenuRow';
import ProfileRow from './ProfileRow';

export default function MoreScreen(): ReactElement {
    const navigation = useNavigation();
    const { farm, membership } = useMe();
    const passkeyCount = useRecords(useServices().passkeys.collection).length;
    const signOut = useSignOut();
    const dividerStyle = [styles.divider, { backgroundColor: useColors().border }];

    return (
        <Screen>
            <TabHeader title='More' />
            <OfflineStrip />
            <ScrollView contentContainerStyle={styles.content}>
                <ProfileRow />
                {farm ? <InviteCodeCard style={styles.card} /> : <FriendCodeCard style={styles.card} />}
                <NotificationBanner style={styles.card} />
                {farm && membership?.role === 'member' && <SectionHeader title={farm.name} />}
                <FarmMenu />
                <View style={dividerStyle} />
                <MenuRow
                    icon='finger-print'
                    title='Passkeys'
                    count={passkeyCount}
                    hasChevron
                    onPress={() => navigation.navigate('Passkeys')}
                />
                <MenuRow
                    icon='cloud-upload'
                    title='Unsent changes'
                    trailing={<UnsentPill />}
                    hasChevron
                    hasSeparator={false}
                    onPress={() => navigation.navigate('UnsentChanges')}
                />
                <View style={dividerStyle} />
                <MenuRow icon='log-out-outline' tone='neutral' title='Sign out' onPress={signOut} />
                <MenuRow
                    icon='trash-outline'
                    tone='danger'
                    title='Delete account'
                    hasSeparator={false}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </ScrollView>
        </Screen>
    );
}

function UnsentPill(): ReactElement | null {
    const { totalCount, failedCount } = useUnsentCounts();
    if (failedCount > 0) return <Pill icon='alert-circle' tone='danger' label={`${failedCount} not sent`} />;
    return totalCount > 0 ? <Pill icon='time-outline' tone='warning' label={`${totalCount} pending`} /> : null;
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.s },
    card: { marginHorizontal: SPACING.l, marginVertical: SPACING.s },
    divider: { height: 1, marginVertical: SPACING.s },
});
