import type { ReactElement } from 'react';

import LoadingState from '@components/LoadingState';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import UnavailableState from '@components/UnavailableState';
import { useLoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';

export default function PlacemarkUnavailableScreen(): ReactElement {
    const loadState = useLoadState(useServices().placemarks.collection);
    return (
        <Screen>
            <StackHeader title='Placemark' />
            {loadState.isLoaded ? (
                <UnavailableState
                    icon={{ material: 'map-marker-off' }}
                    title='Placemark not available'
                    text='It was deleted, or it is not shared with you.'
                />
            ) : (
                <LoadingState loadState={loadState} errorTitle='The placemark could not be loaded' />
            )}
        </Screen>
    );
}
