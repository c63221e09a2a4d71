import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import { readResponse } from '@api/httpClient';
import type { Me, Person, ProfileUpdate, User } from '@api/schema';
import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';

/** The signed-in user with their farm and membership. */
export interface ProfileService {
    store: StoreApi<{ me: Me | null }>;
    /** Fetches the profile and applies a change of farm. Unlike a synchronization, it rejects on failure. */
    refreshProfile(): Promise<void>;
    /** Needs a connection. */
    updateProfile(update: ProfileUpdate): Promise<void>;
    getUserId(): string | null;
    getFarmId(): string | null;
}

type Dependencies = Pick<CoreServices, 'api' | 'cache' | 'sync' | 'lifecycle'>;

export function getPerson({ id, displayName, colour }: User): Person {
    return { userId: id, displayName, colour };
}

export function createProfileService({ api, cache, sync, lifecycle }: Dependencies): ProfileService {
    const store = cache.createStore<{ me: Me | null }>('me', { me: null }, { scope: 'account' });

    const refreshProfile = coalesceCalls(async () => {
        const me = await readResponse(api.GET('/me'));
        const previousMe = store.getState().me;
        if (isEqual(me, previousMe)) return;
        const hasFarmChanged = previousMe?.farm?.id !== me.farm?.id;
        const formerFarm = hasFarmChanged ? previousMe?.farm : null;
        if (formerFarm) await lifecycle.membershipEnding.emitEvent(formerFarm);
        // The session can end while the listeners run.
        if (store.getState().me !== previousMe) return;
        // Both stores change in one tick, so that no response in flight can put the former farm's data back.
        const cacheReset = formerFarm ? cache.resetStores('farm') : undefined;
        store.setState({ me });
        if (hasFarmChanged) void sync.synchronizeState();
        await cacheReset;
    });

    sync.addFetcher('me', refreshProfile);

    return {
        store,
        refreshProfile,
        async updateProfile(update) {
            await readResponse(api.PATCH('/me', { body: update }));
            await refreshProfile();
        },
        getUserId: () => store.getState().me?.user.id ?? null,
        getFarmId: () => store.getState().me?.farm?.id ?? null,
    };
}
