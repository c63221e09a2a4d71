import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import IconButton from '@components/IconButton';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import TabHeader from '@components/TabHeader';
import { useAction } from '@hooks/useAction';
import { useLoadState } from '@hooks/useCollection';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useMe } from '@hooks/useMe';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';

import PlacemarkList from './PlacemarkList';
import PlacemarksEmptyState from './PlacemarksEmptyState';

export default function PlacemarkListScreen(): ReactElement {
    const { location, placemarks } = useServices();
    const navigation = useNavigation();
    const { farm } = useMe();
    const { access } = useLocationAccess();
    const loadState = useLoadState(placemarks.collection);
    const isEmpty = usePlacemarks().length === 0;
    const creation = useAction(async () => {
        navigation.navigate('PlacemarkEditor', {});
        if (access?.permission === 'undetermined') await location.requestForegroundAccess();
    });

    return (
        <Screen>
            <TabHeader title='Places'>
                {farm && <IconButton icon='add' label='New placemark' variant='primary' onPress={creation.runAction} />}
            </TabHeader>
            <OfflineStrip text={farm ? undefined : 'This list may be out of date.'} />
            {!isEmpty && <PlacemarkList />}
            {isEmpty && loadState.isLoaded && <PlacemarksEmptyState onCreate={creation.runAction} />}
            {isEmpty && !loadState.isLoaded && (
                <LoadingState loadState={loadState} errorTitle='Places could not be loaded' />
            )}
        </Screen>
    );
}
