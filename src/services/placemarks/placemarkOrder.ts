import type { Placemark, PlacemarkType } from '@api/schema';
import { type Coordinates, getDistanceM } from '@util/geo';
import { compareNames } from '@util/text';

export interface PlacemarkFilter {
    type?: PlacemarkType;
    farmId?: string;
    /** Matches any part of the name, without letter case. */
    searchText: string;
}

export function filterPlacemarks<Item extends Placemark>(placemarks: Item[], filter: PlacemarkFilter): Item[] {
    const searchText = filter.searchText.trim().toLowerCase();
    return placemarks.filter(
        ({ type, farmId, name }) =>
            (!filter.type || type === filter.type) &&
            (!filter.farmId || farmId === filter.farmId) &&
            name.toLowerCase().includes(searchText),
    );
}

/** Orders by distance from origin, or by name if there is no origin. */
export function sortPlacemarks<Item extends Placemark>(placemarks: Item[], origin: Coordinates | null): Item[] {
    if (!origin) return [...placemarks].sort(compareNames);
    return placemarks
        .map((placemark) => ({ placemark, distanceM: getDistanceM(origin, placemark) }))
        .sort((left, right) => left.distanceM - right.distanceM)
        .map(({ placemark }) => placemark);
}
