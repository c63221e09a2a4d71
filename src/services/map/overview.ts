import { type Coordinates, getDistanceM } from '@util/geo';

const MAX_OWN_DISTANCE_M = 20_000;

/** Adds ownPosition to positions, unless it is so far from all of them that fitting it would hide the fields. */
export function addNearbyOwnPosition(positions: Coordinates[], ownPosition: Coordinates | undefined): Coordinates[] {
    if (!ownPosition) return positions;
    if (positions.length === 0) return [ownPosition];
    const isNearby = positions.some((position) => getDistanceM(ownPosition, position) <= MAX_OWN_DISTANCE_M);
    return isNearby ? [...positions, ownPosition] : positions;
}
