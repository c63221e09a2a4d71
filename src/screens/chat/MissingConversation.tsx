import { type ReactElement, useEffect, useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import LoadingState from '@components/LoadingState';
import StackHeader from '@components/StackHeader';
import { useLoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';

/** Shown for a conversation that is not cached: it is either newer than the cached list or no longer accessible. */
export default function MissingConversation(): ReactElement {
    const { chat, sync } = useServices();
    const navigation = useNavigation();
    const loadState = useLoadState(chat.conversations);
    const [isRefreshed, setIsRefreshed] = useState(false);

    useEffect(() => {
        void sync.refreshCollection('conversations').then(() => setIsRefreshed(true));
    }, [sync]);

    return (
        <>
            <StackHeader title='Chat' />
            {isRefreshed && loadState.errorText === undefined ? (
                <EmptyState
                    icon='chatbubbles-outline'
                    tone='neutral'
                    title='Chat not available'
                    text='You are no longer part of this chat.'
                >
                    <Button label='Go back' variant='neutral' onPress={navigation.goBack} />
                </EmptyState>
            ) : (
                <LoadingState loadState={loadState} errorTitle='This chat could not be loaded' />
            )}
        </>
    );
}
