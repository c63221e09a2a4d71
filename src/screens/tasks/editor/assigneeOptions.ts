import type { LocationFix, Person, Task } from '@api/schema';
import { isFinishedStatus } from '@services/tasks/taskRules';
import { getFixAgeMs, isStaleAge } from '@util/fixAge';
import { type Coordinates, getDistanceM } from '@util/geo';

export interface MemberPosition {
    /** Null if there is no origin to measure from. */
    distanceM: number | null;
    ageMs: number;
    isStale: boolean;
}

export interface MemberOption {
    person: Person;
    /** Null for a member without a fix. */
    position: MemberPosition | null;
}

export function buildMemberOptions(
    members: Person[],
    fixesByUserId: Record<string, LocationFix>,
    origin: Coordinates | null,
    nowMs: number,
): MemberOption[] {
    return members.map((person) => {
        const fix = fixesByUserId[person.userId];
        if (!fix) return { person, position: null };
        const ageMs = getFixAgeMs(fix, nowMs);
        const distanceM = origin && getDistanceM(origin, fix);
        return { person, position: { distanceM, ageMs, isStale: isStaleAge(ageMs) } };
    });
}

/** Orders members with a recent fix, then those with a stale one, each nearest first, and then those without a fix. */
export function sortByDistance(options: MemberOption[]): MemberOption[] {
    const getGroupIndex = ({ position }: MemberOption): number => (position ? Number(position.isStale) : 2);
    const getDistance = ({ position }: MemberOption): number => position?.distanceM ?? 0;
    return [...options].sort(
        (left, right) => getGroupIndex(left) - getGroupIndex(right) || getDistance(left) - getDistance(right),
    );
}

export function countUnfinishedTasks(tasks: Task[]): Map<string, number> {
    const countsByAssigneeId = new Map<string, number>();
    for (const { assigneeId, status } of tasks) {
        if (!isFinishedStatus(status))
            countsByAssigneeId.set(assigneeId, (countsByAssigneeId.get(assigneeId) ?? 0) + 1);
    }
    return countsByAssigneeId;
}
