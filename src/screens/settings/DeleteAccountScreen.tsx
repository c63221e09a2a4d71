import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import ActionBar from '@components/ActionBar';
import Banner from '@components/Banner';
import Button from '@components/Button';
import FactList, { type Fact } from '@components/FactList';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import ScreenIntroduction from '@components/ScreenIntroduction';
import SectionHeader from '@components/SectionHeader';
import StackHeader from '@components/StackHeader';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useMembers } from '@hooks/useTeam';
import { FORMER_MEMBER_NAME } from '@util/text';
import { SPACING } from '@util/theme';

import { OWNER_ERROR_TEXTS } from './memberActionTexts';

const DELETED_DATA: Fact[] = [
    { icon: 'person', text: 'Your name, e-mail address and passkeys' },
    { icon: 'navigate', text: 'Your position and any unsent changes' },
    { icon: 'people', text: 'Your membership and friendships' },
];

const RETAINED_DATA: Fact[] = [
    { icon: 'location', text: "Placemarks and tasks you created pass to the farm's owner" },
    { icon: 'chatbubbles', text: `Your messages, comments and tracks show “${FORMER_MEMBER_NAME}”` },
];

export default function DeleteAccountScreen(): ReactElement {
    const { session, notices } = useServices();
    const { user, farm } = useMe();
    const navigation = useNavigation();
    const hasTeammates = useMembers().length > 1;
    const ownedFarm = farm?.ownerId === user.id ? farm : null;
    const deletedFarm = hasTeammates ? null : ownedFarm;
    const farmToTransfer = hasTeammates ? ownedFarm : null;

    const deletion = useConfirmedAction(
        {
            icon: 'trash-outline',
            title: deletedFarm ? 'Delete your account and your farm?' : 'Delete your account?',
            text: deletedFarm
                ? `Your account and ${deletedFarm.name}, with everything in it, are deleted for good.`
                : 'Your personal data is deleted for good. Your work stays with the farm, without your name.',
            confirmLabel: 'Delete for good',
            isDestructive: true,
        },
        async () => {
            await session.deleteAccount();
            notices.showNotice({ kind: 'success', title: 'Your account was deleted' });
        },
        OWNER_ERROR_TEXTS,
    );

    return (
        <Screen>
            <StackHeader />
            <OfflineStrip text='You need one to delete your account.' />
            <ScrollView>
                <ScreenIntroduction
                    icon='trash-outline'
                    tone='danger'
                    title='Delete account'
                    text='This signs you out on every phone and cannot be undone.'
                />
                {farmToTransfer && (
                    <Banner
                        icon='key'
                        title={`Hand over ${farmToTransfer.name} first`}
                        text='Your team keeps the farm, so it needs a new owner.'
                        style={styles.banner}
                    />
                )}
                {deletedFarm && (
                    <Banner
                        icon='warning'
                        tone='danger'
                        title={`${deletedFarm.name} is deleted too`}
                        text='You are its only member. Its machines, tracks, placemarks, tasks and chats go with it.'
                        style={styles.banner}
                    />
                )}
                <SectionHeader title='What is deleted' />
                <FactList facts={DELETED_DATA} tone='danger' />
                <SectionHeader title={deletedFarm ? 'What stays in other farms' : 'What stays'} />
                <FactList facts={RETAINED_DATA} tone='neutral' />
            </ScrollView>
            <ActionBar>
                {farmToTransfer ? (
                    <Button label='Choose a new owner' onPress={() => navigation.navigate('Members')} />
                ) : (
                    <Button
                        label='Delete my account'
                        variant='danger'
                        onPress={deletion.runAction}
                        isBusy={deletion.isRunning}
                    />
                )}
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.l, marginTop: SPACING.s },
});
