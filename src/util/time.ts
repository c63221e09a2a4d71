import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** An RFC 3339 string, Unix milliseconds or a Date. */
type Timestamp = string | number | Date;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats the local time of day: "14:05". */
export function formatTime(timestamp: Timestamp): string {
    return format(timestamp, 'HH:mm');
}

/** Formats the local date: "12 Aug 2025". */
export function formatDate(timestamp: Timestamp): string {
    return format(timestamp, 'd MMM yyyy');
}

/** Formats the local day: "Today", "Yesterday", "Tomorrow", "Thu 12 Aug" or, in another year, "12 Aug 2025". */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
    return (
        RELATIVE_DAY_NAMES[differenceInCalendarDays(timestamp, now)] ??
        (isSameYear(timestamp, now) ? format(timestamp, 'EEE d MMM') : formatDate(timestamp))
    );
}

/** Formats the local day and time: "Today, 16:00". */
export function formatDayAndTime(timestamp: Timestamp, now: Timestamp): string {
    return `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** Orders RFC 3339 strings, earliest first. They cannot be compared as text, because their precision varies. */
export function compareTimestamps(left: string, right: string): number {
    return Date.parse(left) - Date.parse(right);
}
