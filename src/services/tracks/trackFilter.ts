import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { TrackSession } from '@api/schema';

/** dayMs is any time within the chosen local day. */
export type TrackFilter = { mode: 'today' } | { mode: 'active' } | { mode: 'date'; dayMs: number };

export interface MachineTotal<Session extends TrackSession> {
    machineId: string;
    distanceM: number;
    sessions: Session[];
}

/** Returns the local day that contains timestampMs. The interval excludes `to`. */
export function getDayInterval(timestampMs: number): { from: string; to: string } {
    const start = startOfDay(timestampMs);
    return { from: start.toISOString(), to: startOfDay(addDays(start, 1)).toISOString() };
}

/** A session over midnight matches both days. */
export function matchesFilter(session: TrackSession, filter: TrackFilter, nowMs: number): boolean {
    if (filter.mode === 'active') return session.state === 'active';
    const { from, to } = getDayInterval(filter.mode === 'date' ? filter.dayMs : nowMs);
    const endsAfterFrom = session.endedAt === null || Date.parse(session.endedAt) >= Date.parse(from);
    return endsAfterFrom && Date.parse(session.startedAt) < Date.parse(to);
}

/** Groups sessions by machine, longest distance first. */
export function getMachineTotals<Session extends TrackSession>(sessions: Session[]): MachineTotal<Session>[] {
    const totals = new Map<string, MachineTotal<Session>>();
    for (const session of sessions) {
        const total = totals.get(session.machineId) ?? { machineId: session.machineId, distanceM: 0, sessions: [] };
        total.distanceM += session.distanceM;
        total.sessions.push(session);
        totals.set(session.machineId, total);
    }
    return [...totals.values()].sort((left, right) => right.distanceM - left.distanceM);
}
