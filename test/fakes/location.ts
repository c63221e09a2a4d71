import { createStore } from 'zustand/vanilla';

import { createSimulatedLocationSource, DEFAULT_LOCATION_SYSTEM_STATE } from '@dev/simulatedLocation';
import type { LocationReading } from '@platform/location';

export function createReading(overrides: Partial<LocationReading> = {}): LocationReading {
    return { lat: 52, lng: 10, accuracyM: 4, speedMps: 0, timestampMs: Date.now(), ...overrides };
}

/** Delivers only what a test passes to emitReadings. store holds the permissions and the mode of the tracking task. */
export function createFakeLocationSource({ isInForeground } = { isInForeground: () => true }) {
    const store = createStore(() => DEFAULT_LOCATION_SYSTEM_STATE);
    const source = createSimulatedLocationSource({
        store,
        isInForeground,
        getCurrentReading: async () => null,
        openServicesSettings: async () => store.setState({ areLocationServicesEnabled: true }),
    });
    return { ...source, store };
}
