import type { ReactElement } from 'react';

import Screen from '@components/Screen';
import TabHeader from '@components/TabHeader';

export default function TaskListScreen(): ReactElement {
    return (
        <Screen>
            <TabHeader title='Tasks' />
        </Screen>
    );
}
