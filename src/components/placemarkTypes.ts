import type { PlacemarkType } from '@api/schema';
import type { ColorName } from '@util/theme';

import type { IconSource } from './Icon';

interface PlacemarkAppearance {
    /** Also the default name of a placemark. */
    label: string;
    shortLabel: string;
    icon: IconSource;
    /** The background of a white icon, in both themes. */
    fillColor: string;
    /** The color of the icon on the theme's own backgrounds. */
    iconColor: ColorName;
}

export const PLACEMARK_APPEARANCES: Record<PlacemarkType, PlacemarkAppearance> = {
    fieldEntrance: {
        label: 'Field entrance',
        shortLabel: 'Entrance',
        icon: { material: 'gate' },
        fillColor: '#17693F',
        iconColor: 'primary',
    },
    gullyCover: {
        label: 'Gully cover',
        shortLabel: 'Gully',
        icon: { material: 'record-circle-outline' },
        fillColor: '#1A5FB4',
        iconColor: 'info',
    },
    hazard: {
        label: 'Hazard',
        shortLabel: 'Hazard',
        icon: { material: 'alert' },
        fillColor: '#BE2B22',
        iconColor: 'danger',
    },
    fuel: {
        label: 'Fuel',
        shortLabel: 'Fuel',
        icon: { material: 'gas-station' },
        fillColor: '#9A5B00',
        iconColor: 'warning',
    },
    other: {
        label: 'Other',
        shortLabel: 'Other',
        icon: { material: 'barn' },
        fillColor: '#5A655D',
        iconColor: 'muted',
    },
};

export const PLACEMARK_TYPES = Object.keys(PLACEMARK_APPEARANCES) as PlacemarkType[];
