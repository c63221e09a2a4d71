import type { ReactElement } from 'react';

import Screen from '@components/Screen';
import TabHeader from '@components/TabHeader';

export default function ChatListScreen(): ReactElement {
    return (
        <Screen>
            <TabHeader title='Chat' />
        </Screen>
    );
}
