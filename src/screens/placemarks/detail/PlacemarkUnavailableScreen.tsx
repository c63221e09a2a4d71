import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import LoadingState from '@components/LoadingState';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useLoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';

export default function PlacemarkUnavailableScreen(): ReactElement {
    const navigation = useNavigation();
    const loadState = useLoadState(useServices().placemarks.collection);
    return (
        <Screen>
            <StackHeader title='Placemark' />
            {loadState.isLoaded ? (
                <EmptyState
                    icon={{ material: 'map-marker-off' }}
                    tone='neutral'
                    title='Placemark not available'
                    text='It was deleted, or it is not shared with you.'
                >
                    <Button label='Go back' variant='secondary' onPress={navigation.goBack} />
                </EmptyState>
            ) : (
                <LoadingState loadState={loadState} errorTitle='The placemark could not be loaded' />
            )}
        </Screen>
    );
}
