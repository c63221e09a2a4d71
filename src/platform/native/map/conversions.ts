import type { LatLng, Region } from 'react-native-maps';

import { type Coordinates, RADIANS_PER_DEGREE } from '@util/geo';
import { type Camera, getDegreesPerPoint } from '@util/mapCamera';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
    return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
    return { lat: latitude, lng: longitude };
}

/** Returns the square region that camera shows on a map of the given width. */
export function convertToRegion({ center, zoom }: Camera, width: number): Region {
    const longitudeDelta = width * getDegreesPerPoint(zoom);
    const latitudeDelta = Math.min(
        longitudeDelta * Math.cos(center.lat * RADIANS_PER_DEGREE),
        90 - Math.abs(center.lat),
    );
    return { ...convertToLatLng(center), latitudeDelta, longitudeDelta };
}
