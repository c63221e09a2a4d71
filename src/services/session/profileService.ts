import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import { readResponse } from '@api/httpClient';
import type { Me } from '@api/schema';

import type { CoreServices } from '../core/coreServices';

/** The signed-in user with their farm and membership. */
export interface ProfileService {
    store: StoreApi<{ me: Me | null }>;
    getUserId(): string | null;
    getFarmId(): string | null;
}

type Dependencies = Pick<CoreServices, 'api' | 'cache' | 'sync' | 'lifecycle'>;

export function createProfileService({ api, cache, sync, lifecycle }: Dependencies): ProfileService {
    const store = cache.createStore<{ me: Me | null }>('me', { me: null }, { scope: 'account' });

    sync.addFetcher('me', async () => {
        const me = await readResponse(api.GET('/me'));
        const previousFarm = store.getState().me?.farm;
        const hasFarmChanged = previousFarm?.id !== me.farm?.id;
        if (hasFarmChanged && previousFarm) {
            await lifecycle.membershipEnding.emitEvent(previousFarm);
            await cache.resetStores('farm');
        }
        if (!isEqual(me, store.getState().me)) store.setState({ me });
        if (hasFarmChanged) void sync.synchronizeState();
    });

    return {
        store,
        getUserId: () => store.getState().me?.user.id ?? null,
        getFarmId: () => store.getState().me?.farm?.id ?? null,
    };
}
