import type { LocationProblem } from '@services/location/locationProblem';

import type { IconSource } from './Icon';

/** title names the cause, and text the remedy. */
export const LOCATION_PROBLEM_TEXTS: Record<LocationProblem, { icon: IconSource; title: string; text: string }> = {
    servicesDisabled: {
        icon: { material: 'crosshairs-off' },
        title: 'Phone location is off',
        text: 'Turn on location services to use your position.',
    },
    permissionDenied: {
        icon: { material: 'map-marker-off' },
        title: 'Location access is off',
        text: 'Allow it to share your position and tracks.',
    },
    permissionExpired: {
        icon: { material: 'map-marker-off' },
        title: 'Location access ended',
        text: 'Allow it again to keep sharing.',
    },
    approximateOnly: {
        icon: { material: 'map-marker-radius' },
        title: 'Precise location is off',
        text: 'Turn it on to share your position and tracks.',
    },
    foregroundOnly: {
        icon: { material: 'cellphone-lock' },
        title: 'Shared only while open',
        text: 'Allow location all the time to share from your pocket.',
    },
    weakSignal: {
        icon: { material: 'satellite-variant' },
        title: 'Weak GPS signal',
        text: 'Move into the open or near a window.',
    },
    offline: {
        icon: 'cloud-offline',
        title: 'No connection',
        text: 'Positions update when you have signal.',
    },
};
