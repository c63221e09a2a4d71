import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';
import { useMe } from '@hooks/useMe';
import { useShareInviteCode } from '@hooks/useShareInviteCode';

const PICTURE = {
    icon: 'chatbubbles' as const,
    decorations: [
        <IconTile key='photo' icon='camera' tone='info' />,
        <IconTile key='placemark' icon='location' tone='warning' />,
    ],
};

/** Fills the chat list below the farm chat. onStartChat is undefined while there is nobody to chat with. */
export default function NoDirectChats({ onStartChat }: { onStartChat?(): void }): ReactElement {
    const navigation = useNavigation();
    const { farm } = useMe();
    const shareInviteCode = useShareInviteCode();

    if (onStartChat) {
        return (
            <EmptyState
                {...PICTURE}
                title='No direct chats yet'
                text='Send a message, a photo or a placemark to one person.'
            >
                <Button label='Start a chat' icon='chatbubble-outline' onPress={onStartChat} />
            </EmptyState>
        );
    }
    if (farm) {
        return (
            <EmptyState
                {...PICTURE}
                title='No members yet – share your invite code'
                text='Everyone who joins is added to the farm chat.'
            >
                <Button label='Share invite code' icon='share-outline' onPress={shareInviteCode} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            {...PICTURE}
            title='No chats yet'
            text='Give your friend code to a farm. Once you accept its request, you can chat with its team.'
        >
            <Button label='Open Friends' icon='people-outline' onPress={() => navigation.navigate('Friends')} />
        </EmptyState>
    );
}
