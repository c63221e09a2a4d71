import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import ActionBar from '@components/ActionBar';
import Banner from '@components/Banner';
import { useCopyText } from '@hooks/useCopyText';
import { useServices } from '@hooks/useServices';
import type { Chat } from '@services/chat/chatTarget';

/** Replaces the composer. Text that the user had typed can still be copied. */
export default function ClosedChatNotice({ chat }: { chat: Chat }): ReactElement {
    const draftText = useStore(useServices().chat.drafts.store, (state) => state.draftsByKey[chat.key]?.text);
    const copyText = useCopyText();
    return (
        <ActionBar>
            <Banner
                icon='lock-closed'
                title='This chat is closed'
                text='You can still read it.'
                action={draftText ? { label: 'Copy draft', onPress: () => void copyText(draftText) } : undefined}
            />
        </ActionBar>
    );
}
