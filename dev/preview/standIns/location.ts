import type { LocationReading, LocationSource } from '@platform/location';

import { createSimulatedLocationSource } from '../../simulatedLocation';
import { deviceStore } from '../deviceStore';
import { showSettingsBanner } from './systemBanner';

const RECEIVER_INTERVAL_MS = 1000;

let latestPlayedTimestampMs = 0;

const source = createSimulatedLocationSource({
    store: deviceStore,
    isInForeground: () => deviceStore.getState().isInForeground,
    getCurrentReading: async () => measurePosition(),
    openServicesSettings: async () => showSettingsBanner(),
});

function measurePosition(): LocationReading | null {
    const { position, accuracyM, speedMps } = deviceStore.getState();
    const timestampMs = Date.now();
    return position && timestampMs > latestPlayedTimestampMs ? { ...position, accuracyM, speedMps, timestampMs } : null;
}

function emitPosition(): void {
    const reading = measurePosition();
    if (reading) void source.emitReadings([reading]);
}

/** Delivers readings at once and leaves the phone at the last one. The receiver is silent until that one's time. */
export async function playReadings(readings: LocationReading[]): Promise<void> {
    const lastReading = readings.at(-1);
    if (!lastReading) return;
    latestPlayedTimestampMs = lastReading.timestampMs;
    const delivery = source.emitReadings(readings);
    if (deviceStore.getState().position) {
        deviceStore.setState({ position: { lat: lastReading.lat, lng: lastReading.lng } });
    }
    await delivery;
}

export function createPreviewLocationSource(): LocationSource {
    setInterval(emitPosition, RECEIVER_INTERVAL_MS);
    return {
        ...source,
        async watchReadings(mode, listener) {
            const unsubscribe = await source.watchReadings(mode, listener);
            emitPosition();
            return unsubscribe;
        },
    };
}
