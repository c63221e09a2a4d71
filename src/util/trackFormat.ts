import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { formatTime } from './time';

/** Formats a distance in kilometres without the unit: "12.48". */
export function formatKilometres(distanceM: number): string {
    return (distanceM / 1000).toFixed(2);
}

/** Formats a driven distance: "12.48 km". */
export function formatTrackDistance(distanceM: number): string {
    return `${formatKilometres(distanceM)} km`;
}

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
    const countUnits = (unitMs: number): number => Math.floor(Math.max(0, durationMs) / unitMs);
    return {
        hours: countUnits(millisecondsInHour),
        minutes: countUnits(millisecondsInMinute) % 60,
        seconds: countUnits(millisecondsInSecond) % 60,
    };
}

/** Formats a running time: "0:42:18". */
export function formatElapsedTime(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

/** Formats a duration: "45 s", "8 min" or "2 h 8 min". */
export function formatDuration(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    if (hours > 0) return `${hours} h ${minutes} min`;
    return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

/** Formats an active session: "Since 12:30 · 11.86 km". */
export function formatSessionProgress(session: { startedAt: string; distanceM: number }): string {
    return `Since ${formatTime(session.startedAt)} · ${formatTrackDistance(session.distanceM)}`;
}
