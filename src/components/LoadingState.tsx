import type { ReactElement } from 'react';

import { useAction } from '@hooks/useAction';
import type { LoadState } from '@hooks/useCollection';

import Button from './Button';
import EmptyState from './EmptyState';
import SkeletonRows from './SkeletonRows';

interface LoadingStateProps {
    loadState: Omit<LoadState, 'isLoaded'>;
    /** The heading of the error, such as "Tasks could not be loaded". */
    errorTitle: string;
}

/** What a screen shows while it has no data: skeleton rows, or the error with Try again. */
export default function LoadingState({ loadState, errorTitle }: LoadingStateProps): ReactElement {
    const retry = useAction(loadState.refreshData);
    if (loadState.errorText === undefined) return <SkeletonRows />;
    return (
        <EmptyState icon='cloud-offline-outline' tone='warning' title={errorTitle} text={loadState.errorText}>
            <Button label='Try again' icon='refresh' onPress={retry.runAction} isBusy={retry.isRunning} />
        </EmptyState>
    );
}
