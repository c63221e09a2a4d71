import {
    type LocationAccess,
    type LocationReading,
    type LocationSource,
    READING_INTERVALS_MS,
    type TrackingMode,
} from '@platform/location';

/** What the operating system knows about location. It outlives the app's process. */
export interface LocationSystemState {
    /** A request changes "undetermined" to "granted". */
    locationPermission: LocationAccess['permission'];
    isBackgroundLocationAllowed: boolean;
    isPreciseLocationAllowed: boolean;
    areLocationServicesEnabled: boolean;
    /** The mode of the tracking task, or null while the task receives nothing. */
    trackingMode: TrackingMode | null;
}

export const DEFAULT_LOCATION_SYSTEM_STATE: LocationSystemState = {
    locationPermission: 'granted',
    isBackgroundLocationAllowed: true,
    isPreciseLocationAllowed: true,
    areLocationServicesEnabled: true,
    trackingMode: null,
};

export interface SimulatedLocationSource extends LocationSource {
    /** Delivers what the system would of readings: to the task as one batch, and to a watch one by one. */
    emitReadings(readings: LocationReading[]): Promise<void>;
    isWatching(): boolean;
}

interface Options extends Pick<LocationSource, 'getCurrentReading' | 'openServicesSettings'> {
    store: { getState(): LocationSystemState; setState(changes: Partial<LocationSystemState>): void };
    isInForeground(): boolean;
}

const APPROXIMATE_ACCURACY_M = 2000;
const INTERVAL_TOLERANCE = 0.75;

function limitRate(readings: LocationReading[], mode: TrackingMode): LocationReading[] {
    let previousMs = -Infinity;
    return readings.filter(({ timestampMs }) => {
        const isDue = Math.abs(timestampMs - previousMs) >= READING_INTERVALS_MS[mode] * INTERVAL_TOLERANCE;
        if (isDue) previousMs = timestampMs;
        return isDue;
    });
}

/** A location source with the restrictions of Android, the stricter platform. */
export function createSimulatedLocationSource(options: Options): SimulatedLocationSource {
    const { store, isInForeground, getCurrentReading, openServicesSettings } = options;
    const watches = new Set<{ mode: TrackingMode; listener(reading: LocationReading): Promise<void> }>();
    let runTask: ((readings: LocationReading[]) => Promise<void>) | undefined;

    function getAccess(): LocationAccess {
        const state = store.getState();
        return {
            permission: state.locationPermission,
            isBackgroundAllowed: state.locationPermission === 'granted' && state.isBackgroundLocationAllowed,
            isPrecise: state.isPreciseLocationAllowed,
            areServicesEnabled: state.areLocationServicesEnabled,
        };
    }

    function requirePermission(): void {
        if (getAccess().permission !== 'granted') throw new Error('The location permission is not granted');
    }

    return {
        getCurrentReading,
        openServicesSettings,
        getAccess: async () => getAccess(),
        isWatching: () => watches.size > 0,
        async requestForegroundPermission() {
            if (getAccess().permission === 'undetermined') store.setState({ locationPermission: 'granted' });
        },
        requestBackgroundPermission: async () => requirePermission(),
        async watchReadings(mode, listener) {
            requirePermission();
            const watch = { mode, listener };
            watches.add(watch);
            return () => void watches.delete(watch);
        },
        defineTrackingTask(handleReadings) {
            runTask = handleReadings;
        },
        async startTracking(mode) {
            requirePermission();
            if (!isInForeground()) throw new Error('A foreground service cannot be started from the background');
            // With the services disabled, the start succeeds and requests nothing.
            store.setState({ trackingMode: getAccess().areServicesEnabled ? mode : null });
        },
        stopTracking: async () => store.setState({ trackingMode: null }),
        async emitReadings(exactReadings) {
            const { permission, areServicesEnabled, isPrecise } = getAccess();
            if (permission !== 'granted' || !areServicesEnabled) return;
            const readings = exactReadings.map((reading) =>
                isPrecise ? reading : { ...reading, accuracyM: APPROXIMATE_ACCURACY_M },
            );
            const { trackingMode } = store.getState();
            if (trackingMode) await runTask?.(limitRate(readings, trackingMode));
            for (const { mode, listener } of isInForeground() ? [...watches] : []) {
                for (const reading of limitRate(readings, mode)) await listener(reading);
            }
        },
    };
}
