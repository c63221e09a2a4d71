import { z } from 'zod';

import type { Coordinates } from './geo';

const DECIMAL_COUNT = 5;
const DEGREES_PATTERN = String.raw`([+-]?\d+(?:[.,]\d+)?)\s*°?\s*`;
const COORDINATES_PATTERN = new RegExp(String.raw`^\(?${DEGREES_PATTERN}([NS])?[\s,;]+${DEGREES_PATTERN}([EW])?\)?$`);

/** The form rule for typed or pasted coordinates. */
export const COORDINATES_TEXT_SCHEMA = z
    .string()
    .transform(parseCoordinates)
    .pipe(
        z
            .object({ lat: z.number(), lng: z.number() }, 'Enter decimal degrees, like 52.41873, 0.26154')
            .refine(({ lat }) => Math.abs(lat) <= 90, 'The latitude must be between -90 and 90')
            .refine(({ lng }) => Math.abs(lng) <= 180, 'The longitude must be between -180 and 180'),
    );

/** Formats to about one metre: "52.41873, 0.26154". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
    return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}

/**
 * Parses a latitude and a longitude in decimal degrees, with a decimal point or comma and a sign or hemisphere letter.
 * Returns null for any other text. It does not check the range.
 */
function parseCoordinates(text: string): Coordinates | null {
    const normalizedText = text.trim().toUpperCase().replaceAll('−', '-');
    // One number with a decimal comma would otherwise be read as two.
    if (/^[+-]?\d+,\d+$/.test(normalizedText)) return null;
    const [, lat, latHemisphere, lng, lngHemisphere] = COORDINATES_PATTERN.exec(normalizedText) ?? [];
    if (!lat || !lng) return null;
    return { lat: parseDegrees(lat, latHemisphere === 'S'), lng: parseDegrees(lng, lngHemisphere === 'W') };
}

function parseDegrees(text: string, isNegativeHemisphere: boolean): number {
    const degrees = Number(text.replace(',', '.'));
    return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}
