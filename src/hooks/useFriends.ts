import { useMemo } from 'react';

import type { Friendship, Person } from '@api/schema';

import { useRecords } from './useCollection';
import { useMe } from './useMe';
import { useServices } from './useServices';

/** Returns the friendships of the user's farm and those in which the user is the provider, ordered by name. */
export function useFriendships(): Friendship[] {
    const friendships = useRecords(useServices().friends.friendships);
    return useMemo(() => [...friendships].sort(compareFriendships), [friendships]);
}

/** Returns the accepted friends of the user's farm, ordered by name. */
export function useFriends(): Person[] {
    const farmId = useMe().farm?.id;
    const friendships = useFriendships();
    return useMemo(
        () =>
            friendships
                .filter((friendship) => friendship.farmId === farmId && friendship.status === 'accepted')
                .map((friendship) => friendship.provider),
        [friendships, farmId],
    );
}

/** Counts the requests that wait for the user's answer. */
export function useFriendRequestCount(): number {
    const { user } = useMe();
    return useFriendships().filter(({ status, providerUserId }) => status === 'pending' && providerUserId === user.id)
        .length;
}

function compareFriendships(left: Friendship, right: Friendship): number {
    return (
        left.provider.displayName.localeCompare(right.provider.displayName) ||
        left.farmName.localeCompare(right.farmName)
    );
}
