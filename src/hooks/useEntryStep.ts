import { useStore } from 'zustand';

import { useLoadState } from './useCollection';
import { useMe } from './useMe';
import { useServices } from './useServices';

export type EntryStep = 'departure' | 'loadingFriendships' | 'farmSetup' | 'tabs';

/** Returns what a signed-in user sees: the tabs, or the step that comes before them. */
export function useEntryStep(): EntryStep {
    const { farm, friends } = useServices();
    const me = useMe();
    const hasDeparture = useStore(farm.departureStore, (state) => state.departure !== null);
    const isProvider = useStore(farm.setupStore, (state) => state.isProvider);
    const friendships = useLoadState(friends.friendships);

    if (hasDeparture) return 'departure';
    if (me.farm) return 'tabs';
    if (me.user.displayName === '') return 'farmSetup';
    if (isProvider) return 'tabs';
    return friendships.isLoaded || friendships.errorText !== undefined ? 'farmSetup' : 'loadingFriendships';
}
