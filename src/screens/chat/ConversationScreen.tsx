import type { ReactElement } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';

import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import type { ChatTarget } from '@services/chat/chatTarget';

export default function ConversationScreen(_props: StaticScreenProps<ChatTarget>): ReactElement {
    return (
        <Screen>
            <StackHeader title='Chat' />
        </Screen>
    );
}
