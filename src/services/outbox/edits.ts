import { max } from 'date-fns';

import type { ServerClock } from '../core/serverClock';

/** Returns the members of fields whose values differ from those in base. */
export function pickChangedFields<Fields extends object>(base: NoInfer<Fields>, fields: Fields): Partial<Fields> {
    const changedEntries = Object.entries(fields).filter(([name, value]) => base[name as keyof Fields] !== value);
    return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Never precedes base.updatedAt, so that a lagging clock cannot make a change lose to the version that the user saw. */
export function getChangeTimestamp(clock: ServerClock, base: { updatedAt: string }): string {
    return max([clock.getNowMs(), base.updatedAt]).toISOString();
}
