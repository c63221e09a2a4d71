import { useNavigation } from '@react-navigation/native';

import type { MapSelection } from '@services/map/mapService';
import type { Coordinates } from '@util/geo';

import { useServices } from './useServices';

/** Returns a function that opens the Map tab, selects an item and moves the camera to its coordinates. */
export function useShowOnMap(): (selection?: MapSelection, coordinates?: Coordinates[]) => void {
    const { map } = useServices();
    const navigation = useNavigation();
    return (selection, coordinates = []) => {
        if (selection) map.selectItem(selection);
        else map.clearSelection();
        map.fitCoordinates(coordinates);
        navigation.navigate('MapTab', { screen: 'Map', pop: true });
    };
}
