import type { ReactElement } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';

import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';

export default function TaskEditorScreen(
    _props: StaticScreenProps<{ taskId?: string; assigneeId?: string; placemarkId?: string }>,
): ReactElement {
    return (
        <Screen>
            <StackHeader title='Task' />
        </Screen>
    );
}
