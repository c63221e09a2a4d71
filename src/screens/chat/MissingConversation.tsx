import { type ReactElement, useEffect, useState } from 'react';

import LoadingState from '@components/LoadingState';
import StackHeader from '@components/StackHeader';
import UnavailableState from '@components/UnavailableState';
import { useLoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';

/** Shown for a conversation that is not cached: it is either newer than the cached list or no longer accessible. */
export default function MissingConversation(): ReactElement {
    const { chat, sync } = useServices();
    const loadState = useLoadState(chat.conversations);
    const [isRefreshed, setIsRefreshed] = useState(false);

    useEffect(() => {
        void sync.refreshCollection('conversations').then(() => setIsRefreshed(true));
    }, [sync]);

    return (
        <>
            <StackHeader title='Chat' />
            {isRefreshed && loadState.errorText === undefined ? (
                <UnavailableState
                    icon='chatbubbles-outline'
                    title='Chat not available'
                    text='You are no longer part of this chat.'
                />
            ) : (
                <LoadingState loadState={loadState} errorTitle='This chat could not be loaded' />
            )}
        </>
    );
}
