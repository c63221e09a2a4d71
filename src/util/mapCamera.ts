import { type Coordinates, RADIANS_PER_DEGREE } from './geo';

export interface Camera {
    center: Coordinates;
    /** The world is 256 * 2 ** zoom points wide. */
    zoom: number;
}

export interface Size {
    width: number;
    height: number;
}

export type Margins = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface FitOptions {
    /** The space to leave free at each edge of the viewport. */
    margins?: Margins;
    /** The zoom for a single point, or for points that lie close together. */
    maxZoom?: number;
}

export const WORLD_CAMERA: Camera = { center: { lat: 35, lng: 0 }, zoom: 2 };

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;
const MIN_FIT_SIZE = 48;
const DEFAULT_MAX_ZOOM = 16;
const DEFAULT_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Returns the Web Mercator ordinate of lat, in degrees of longitude. */
function projectLatitude(lat: number): number {
    const boundedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
    return Math.asinh(Math.tan(boundedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
    return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getRange(values: number[]): { middle: number; span: number } {
    const min = values.reduce((left, right) => Math.min(left, right));
    const max = values.reduce((left, right) => Math.max(left, right));
    return { middle: (min + max) / 2, span: max - min };
}

function getFittingZoom(spanDegrees: number, availableSize: number): number {
    return Math.log2((Math.max(availableSize, MIN_FIT_SIZE) * getDegreesPerPoint(0)) / spanDegrees);
}

/** Returns the degrees of longitude that one point of the screen covers. */
export function getDegreesPerPoint(zoom: number): number {
    return 360 / (TILE_SIZE * 2 ** zoom);
}

/** Returns the closest camera that shows all coordinates in viewport, or null if coordinates is empty. */
export function getFittingCamera(coordinates: Coordinates[], viewport: Size, options: FitOptions = {}): Camera | null {
    if (coordinates.length === 0) return null;
    const { margins = DEFAULT_MARGINS, maxZoom = DEFAULT_MAX_ZOOM } = options;
    const horizontalRange = getRange(coordinates.map(({ lng }) => lng));
    const verticalRange = getRange(coordinates.map(({ lat }) => projectLatitude(lat)));
    const zoom = Math.min(
        maxZoom,
        getFittingZoom(horizontalRange.span, viewport.width - margins.left - margins.right),
        getFittingZoom(verticalRange.span, viewport.height - margins.top - margins.bottom),
    );
    const degreesPerPoint = getDegreesPerPoint(zoom);
    const center = {
        lat: unprojectLatitude(verticalRange.middle + ((margins.top - margins.bottom) / 2) * degreesPerPoint),
        lng: horizontalRange.middle + ((margins.right - margins.left) / 2) * degreesPerPoint,
    };
    return { center, zoom };
}
