import { millisecondsInMinute } from 'date-fns/constants';

import { formatLongAge, isStaleAge } from '@util/fixAge';

/** Returns an accessible name such as "Tom Keller, driving Combine, updated 2 minutes ago". */
export function describePerson(name: string, ageMs: number, machine?: { name: string }): string {
    // The callers render once a minute, so a count of seconds would be out of date.
    const ageText = formatFixAge(ageMs < millisecondsInMinute ? 0 : ageMs).toLowerCase();
    return [name, machine && `driving ${machine.name}`, ageText].filter(Boolean).join(', ');
}

/** Returns "Updated 8 seconds ago" or, for a stale fix, "Last seen 24 minutes ago". */
export function formatFixAge(ageMs: number): string {
    return `${isStaleAge(ageMs) ? 'Last seen' : 'Updated'} ${formatLongAge(ageMs)}`;
}

/** Says why a member has no fix. */
export function describeMissingFix(isSharingOn: boolean): string {
    return isSharingOn ? 'No position yet' : 'Not sharing location';
}
