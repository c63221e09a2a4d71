import type { LocationProblem } from '@services/location/locationProblem';

import type { IconSource } from './Icon';

/** title names the cause, and text the remedy. */
export const LOCATION_PROBLEM_TEXTS: Record<LocationProblem, { icon: IconSource; title: string; text: string }> = {
    servicesDisabled: {
        icon: { material: 'crosshairs-off' },
        title: 'Phone location is off',
        text: 'Turn it on to see your position.',
    },
    permissionDenied: {
        icon: { material: 'map-marker-off' },
        title: 'Location access is off',
        text: 'Allow it to use your position.',
    },
    permissionExpired: {
        icon: { material: 'map-marker-off' },
        title: 'Location access ended',
        text: 'Allow it again to keep sharing.',
    },
    approximateOnly: {
        icon: { material: 'map-marker-radius' },
        title: 'Precise location is off',
        text: 'Turn it on for an exact position.',
    },
    foregroundOnly: {
        icon: { material: 'cellphone-lock' },
        title: 'Keep the app open',
        text: 'Or allow location all the time.',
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
