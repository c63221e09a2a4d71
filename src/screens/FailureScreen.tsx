import type { ReactElement } from 'react';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import Screen from '@components/Screen';

/** Shown when the app cannot start or a screen throws. */
export default function FailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
    return (
        <Screen>
            <EmptyState
                icon='construct-outline'
                tone='warning'
                title='Something went wrong'
                text='Headland could not show this screen. Your unsent changes are still on this phone.'
            >
                <Button label='Try again' icon='refresh' onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
