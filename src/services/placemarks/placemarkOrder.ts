import type { Placemark, PlacemarkType } from '@api/schema';
import { type Coordinates, getDistanceM } from '@util/geo';

export interface PlacemarkFilter {
    type?: PlacemarkType;
    farmId?: string;
    /** Matches any part of the name, without letter case. */
    searchText: string;
}

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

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
    if (!origin) return [...placemarks].sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));
    return placemarks
        .map((placemark) => ({ placemark, distanceM: getDistanceM(origin, placemark) }))
        .sort((left, right) => left.distanceM - right.distanceM)
        .map(({ placemark }) => placemark);
}
