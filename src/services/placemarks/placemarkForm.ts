import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { Placemark, PlacemarkType, PlacemarkVisibility } from '@api/schema';
import { createTextSchema } from '@api/textSchema';
import type { LocationReading } from '@platform/location';
import { type Coordinates, getDistanceM } from '@util/geo';

import type { LocalPhoto } from '../photos/photo';

export interface PlacemarkPosition extends Coordinates {
    /** Present if the phone measured the position; null if it reported no accuracy. */
    accuracyM?: number | null;
}

export const PLACEMARK_FORM_SCHEMA = z
    .object({
        type: z.custom<PlacemarkType>(),
        /** An empty name stands for the label of the type. */
        name: z
            .string()
            .transform((name) => name.trim() || undefined)
            .pipe(createTextSchema('PlacemarkName').default('')),
        note: createTextSchema('PlacemarkNote'),
        position: z
            .custom<PlacemarkPosition | null>()
            .pipe(z.object({ lat: z.number(), lng: z.number() }, 'Use your position or choose one on the map')),
        addedPhotos: z.custom<LocalPhoto[]>(),
        removedPhotoIds: z.array(z.string()),
        visibility: z.custom<PlacemarkVisibility>(),
        sharedFriendIds: z.array(z.string()),
    })
    .refine(({ visibility, sharedFriendIds }) => visibility === 'farm' || sharedFriendIds.length > 0, {
        path: ['sharedFriendIds'],
        message: 'Choose at least one friend, or Farm only',
    });

export type PlacemarkFormValues = z.input<typeof PLACEMARK_FORM_SCHEMA>;
export type ValidPlacemarkValues = z.output<typeof PLACEMARK_FORM_SCHEMA>;

export function getInitialValues(placemark: Placemark | undefined, chosenPosition?: Coordinates): PlacemarkFormValues {
    const position = placemark ?? chosenPosition;
    const sharedFriendIds = placemark?.sharedFriendIds ?? [];
    return {
        type: placemark?.type ?? 'other',
        name: placemark?.name ?? '',
        note: placemark?.note ?? '',
        position: position ? { lat: position.lat, lng: position.lng } : null,
        addedPhotos: [],
        removedPhotoIds: [],
        visibility: sharedFriendIds.length > 0 ? 'farmAndFriends' : 'farm',
        sharedFriendIds,
    };
}

/** A position that the phone measured for a new placemark does not count as a change. */
export function hasUserChanges(initialValues: PlacemarkFormValues, values: PlacemarkFormValues): boolean {
    const isPositionAutomatic = initialValues.position === null && values.position?.accuracyM !== undefined;
    return !isEqual(initialValues, isPositionAutomatic ? { ...values, position: null } : values);
}

/**
 * Returns whether reading replaces position. A measured position is refined only by a more accurate reading of the same
 * spot, so that it does not travel with a machine that drives on.
 */
export function shouldAdoptReading(position: PlacemarkPosition | null, reading: LocationReading): boolean {
    if (!position) return true;
    if (!position.accuracyM || reading.accuracyM === null) return false;
    return reading.accuracyM < position.accuracyM && getDistanceM(position, reading) <= position.accuracyM;
}
