import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import PlacemarkTile from '@components/PlacemarkTile';
import { useMe } from '@hooks/useMe';
import { useShowOnMap } from '@hooks/useShowOnMap';

const DECORATIONS = (['fieldEntrance', 'hazard', 'gullyCover', 'fuel'] as const).map((type) => (
    <PlacemarkTile key={type} type={type} size={44} />
));

export default function PlacemarksEmptyState({ onCreate }: { onCreate(): void }): ReactElement {
    const navigation = useNavigation();
    const showOnMap = useShowOnMap();
    if (!useMe().farm) {
        return (
            <EmptyState
                icon='location'
                decorations={DECORATIONS}
                title='No placemarks shared with you'
                text='When a farm you work for shares a field entrance or a hazard, you find it here.'
            >
                <Button label='Open Friends' icon='people' onPress={() => navigation.navigate('Friends')} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon={{ material: 'gesture-tap' }}
            decorations={DECORATIONS}
            title='No placemarks – long-press the map to add one'
            text='Mark field entrances, gully covers, hazards and fuel so everyone finds them.'
        >
            <Button label='Open the map' icon='map' onPress={showOnMap} />
            <Button label='Add one where I am' icon='locate' variant='secondary' onPress={onCreate} />
        </EmptyState>
    );
}
