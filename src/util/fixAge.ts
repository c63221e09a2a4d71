import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const STALE_AGE_MS = 10 * millisecondsInMinute;

export function getFixAgeMs(fix: { recordedAt: string }, nowMs: number): number {
    return Math.max(0, nowMs - Date.parse(fix.recordedAt));
}

export function isStaleAge(ageMs: number): boolean {
    return ageMs > STALE_AGE_MS;
}

/** Formats an age for a marker: "now", "24 min" or "3 h". */
export function formatShortAge(ageMs: number): string {
    if (ageMs < millisecondsInMinute) return 'now';
    if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min`;
    return `${Math.floor(ageMs / millisecondsInHour)} h`;
}

/** Formats an age for a sentence: "just now" or "8 seconds ago". */
export function formatLongAge(ageMs: number): string {
    if (ageMs < 2 * millisecondsInSecond) return 'just now';
    return `${formatDistanceStrict(ageMs, 0, { roundingMethod: 'floor' })} ago`;
}
