export interface Coordinates {
    lat: number;
    lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const KMH_PER_MPS = 3.6;
const COMPASS_DIRECTIONS = ['North', 'North-east', 'East', 'South-east', 'South', 'South-west', 'West', 'North-west'];

export function isSamePosition(left: Coordinates, right: Coordinates | undefined): boolean {
    return left.lat === right?.lat && left.lng === right.lng;
}

/** Returns the point at fraction of the way between two nearby positions. */
export function interpolatePosition(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
    return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
    const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
    const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
    const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm)));
}

/** Returns the initial bearing, clockwise from north, in the range [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
    const fromLatitude = from.lat * RADIANS_PER_DEGREE;
    const toLatitude = to.lat * RADIANS_PER_DEGREE;
    const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
    const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
    const north =
        Math.cos(fromLatitude) * Math.sin(toLatitude) -
        Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
    return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function formatCompassDirection(bearingDegrees: number): string {
    return COMPASS_DIRECTIONS[Math.round(bearingDegrees / 45)] ?? 'North';
}

/** Formats how far away something is: "320 m", "1.1 km" or "24 km". */
export function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) return `${roundedM} m`;
    return `${(distanceM / 1000).toFixed(distanceM < 9950 ? 1 : 0)} km`;
}

export function formatSpeed(speedMps: number): string {
    return `${Math.round(speedMps * KMH_PER_MPS)} km/h`;
}
