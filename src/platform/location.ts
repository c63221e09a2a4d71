import type { Unsubscribe } from '@util/emitter';
import type { Coordinates } from '@util/geo';

/** One measurement of the phone's position. An unknown value is null. */
export interface LocationReading extends Coordinates {
    accuracyM: number | null;
    speedMps: number | null;
    /** When it was measured, in whole milliseconds of the phone's clock. */
    timestampMs: number;
}

export interface LocationAccess {
    permission: 'undetermined' | 'granted' | 'denied';
    isBackgroundAllowed: boolean;
    isPrecise: boolean;
    /** The system-wide location switch. */
    areServicesEnabled: boolean;
}

/** "recording" is the rate and accuracy that a machine track needs. */
export type TrackingMode = 'standard' | 'recording';

export const READING_INTERVALS_MS: Record<TrackingMode, number> = { standard: 2000, recording: 1000 };

export interface LocationSource {
    /** Never prompts. */
    getAccess(): Promise<LocationAccess>;
    requestForegroundPermission(): Promise<void>;
    requestBackgroundPermission(): Promise<void>;
    /** Opens the system settings as close to the system-wide location switch as the platform allows. */
    openServicesSettings(): Promise<void>;
    /** Resolves to null if the position cannot be determined. */
    getCurrentReading(): Promise<LocationReading | null>;
    /** Delivers readings only while the app is in the foreground. */
    watchReadings(mode: TrackingMode, listener: (reading: LocationReading) => Promise<void>): Promise<Unsubscribe>;
    /**
     * Must be called while the bundle loads. The system keeps the app running until handleReadings resolves. Calls can
     * overlap, and a batch can be empty, unordered or repeated.
     */
    defineTrackingTask(handleReadings: (readings: LocationReading[]) => Promise<void>): void;
    /**
     * Starts the tracking task with the system's notice, or changes its mode. The task outlives the process. On Android
     * this rejects unless the app is in the foreground.
     */
    startTracking(mode: TrackingMode): Promise<void>;
    /** Does nothing if the task is not started. */
    stopTracking(): Promise<void>;
}
