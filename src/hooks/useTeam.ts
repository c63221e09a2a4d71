import { useMemo } from 'react';

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocationFix, Member } from '@api/schema';
import { compareTimestamps } from '@util/time';

import { useRecord, useRecords } from './useCollection';
import { useServices } from './useServices';

/** Returns the farm's members, including the user, in the order in which they joined. */
export function useMembers(): Member[] {
    const members = useRecords(useServices().team.members);
    return useMemo(
        () => [...members].sort((left, right) => compareTimestamps(left.joinedAt, right.joinedAt)),
        [members],
    );
}

export function useMember(userId: string | null | undefined): Member | undefined {
    return useRecord(useServices().team.members, userId);
}

export function useMemberFix(userId: string | null | undefined): LocationFix | undefined {
    return useRecord(useServices().team.fixes, userId);
}

/** Returns the ids of the members who have a fix. A changed position does not render the caller. */
export function useLocatedUserIds(): string[] {
    return useStore(
        useServices().team.fixes.store,
        useShallow((state) => Object.keys(state.recordsById).sort()),
    );
}
