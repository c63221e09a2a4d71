import type { LocationReading } from '@platform/location';
import { type Coordinates, getDistanceM } from '@util/geo';

const METRES_PER_DEGREE_OF_LATITUDE = getDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

/** Converts a [lat, lng] pair of the demo data. */
export function convertToCoordinates([lat = 0, lng = 0]: number[]): Coordinates {
    return { lat, lng };
}

export function moveNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
    return { lat: lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE, lng };
}

/** Returns a position every stepM along route, including both of its ends. */
export function sampleRoute(route: Coordinates[], stepM: number): Coordinates[] {
    const positions: Coordinates[] = [];
    let offsetM = 0;
    route.forEach((to, index) => {
        const from = route[index - 1] ?? to;
        // Rounding keeps a floating-point error from adding a step just before the end.
        const lengthM = Number(getDistanceM(from, to).toFixed(3));
        for (; offsetM < lengthM; offsetM += stepM) {
            const fraction = offsetM / lengthM;
            positions.push({
                lat: from.lat + (to.lat - from.lat) * fraction,
                lng: from.lng + (to.lng - from.lng) * fraction,
            });
        }
        offsetM -= lengthM;
    });
    return [...positions, ...route.slice(-1)];
}

/** Returns one reading a second of a phone that travels along route. */
export function createRouteReadings(
    route: Coordinates[],
    { speedMps, startMs }: { speedMps: number; startMs: number },
): LocationReading[] {
    return sampleRoute(route, speedMps).map(({ lat, lng }, index) => ({
        lat,
        lng,
        speedMps,
        accuracyM: 4,
        timestampMs: startMs + index * 1000,
    }));
}
