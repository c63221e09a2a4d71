import type { LocationReading } from '@platform/location';
import { getDistanceM } from '@util/geo';

export const SEND_INTERVAL_MS = 30_000;
const SEND_DISTANCE_M = 25;
const MAX_ACCURACY_M = 50;
const WEAK_SIGNAL_DELAY_MS = 15_000;
const MAX_CLOCK_SKEW_MS = 60_000;

export function isAccurateReading(reading: Pick<LocationReading, 'accuracyM'>): boolean {
    return (reading.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** The sending rule: an accurate reading is sent 30 s or 25 m after previousFix, whichever comes first. */
export function isFixDue(reading: LocationReading, previousFix: LocationReading | null): boolean {
    if (!isAccurateReading(reading)) return false;
    if (!previousFix) return true;
    const elapsedMs = reading.timestampMs - previousFix.timestampMs;
    return elapsedMs >= SEND_INTERVAL_MS || (elapsedMs > 0 && getDistanceM(previousFix, reading) >= SEND_DISTANCE_M);
}

/** Returns null if the clock was set back after previousReading, which would make all new readings look outdated. */
export function discardFutureReading(
    previousReading: LocationReading | null,
    readings: LocationReading[],
    nowMs: number,
): LocationReading | null {
    // A receiver that reports satellite time can be ahead of the phone's clock.
    const latestMs = Math.max(nowMs, ...readings.map((reading) => reading.timestampMs));
    return previousReading && previousReading.timestampMs <= latestMs + MAX_CLOCK_SKEW_MS ? previousReading : null;
}

/** Returns the readings that are later than previousReading, oldest first and one per timestamp. */
export function selectNewReadings(
    readings: LocationReading[],
    previousReading: LocationReading | null,
): LocationReading[] {
    return readings
        .filter((reading) => !previousReading || reading.timestampMs > previousReading.timestampMs)
        .sort((left, right) => left.timestampMs - right.timestampMs)
        .filter((reading, index, sorted) => reading.timestampMs !== sorted[index - 1]?.timestampMs);
}

/** Returns the position to show after reading. A brief loss of accuracy does not replace an accurate position. */
export function selectPosition(position: LocationReading | null, reading: LocationReading): LocationReading {
    if (!position || !isAccurateReading(position) || isAccurateReading(reading)) return reading;
    return reading.timestampMs - position.timestampMs < WEAK_SIGNAL_DELAY_MS ? position : reading;
}
