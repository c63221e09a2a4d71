import { useMemo, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import type { LocalPlacemark } from '@services/placemarks/localPlacemark';
import { filterPlacemarks, type PlacemarkFilter, sortPlacemarks } from '@services/placemarks/placemarkOrder';
import { type Coordinates, getDistanceM } from '@util/geo';

import { useOwnPosition } from './useOwnPosition';
import { usePlacemarks } from './usePlacemarks';

interface SortedPlacemarks {
    placemarks: LocalPlacemark[];
    /** The position that distances are measured from. Without one, placemarks are ordered by name. */
    origin: Coordinates | null;
}

/** Distances are shown in steps of this size, and GPS noise below it must not reorder the rows. */
const ORIGIN_THRESHOLD_M = 10;

/** Returns the placemarks that match the filter, nearest first. */
export function useSortedPlacemarks({ type, farmId, searchText }: PlacemarkFilter): SortedPlacemarks {
    const allPlacemarks = usePlacemarks();
    const origin = useSortOrigin();
    // Sorting comes before filtering, so that a keystroke in the search field does not repeat it.
    const sortedPlacemarks = useMemo(() => sortPlacemarks(allPlacemarks, origin), [allPlacemarks, origin]);
    const placemarks = useMemo(
        () => filterPlacemarks(sortedPlacemarks, { type, farmId, searchText }),
        [sortedPlacemarks, type, farmId, searchText],
    );
    return { placemarks, origin };
}

/** Follows the phone's position in steps of ORIGIN_THRESHOLD_M, and only while the screen is focused. */
function useSortOrigin(): Coordinates | null {
    const position = useOwnPosition();
    const isFocused = useIsFocused();
    const [origin, setOrigin] = useState<Coordinates | null>(position);
    const isOutdated = position && origin ? getDistanceM(origin, position) >= ORIGIN_THRESHOLD_M : position !== origin;
    if (isOutdated && isFocused) setOrigin(position);
    return origin;
}
