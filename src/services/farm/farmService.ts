import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@api/errors';
import { type PendingResponse, readResponse } from '@api/httpClient';
import type { Farm } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { FriendService } from '../friends/friendService';
import { createFarmAdministration, type FarmAdministration } from './farmAdministration';
import { createFarmDeparture, type FarmDeparture } from './farmDeparture';

/** Entering, administering and leaving a farm. Every change needs a connection and rejects without one. */
export interface FarmService extends FarmAdministration, FarmDeparture {
    /** isProvider is true for a user who opens the app without a farm. */
    setupStore: StoreApi<{ isProvider: boolean }>;
    createFarm(name: string): Promise<void>;
    joinFarm(inviteCode: string): Promise<void>;
    continueAsProvider(): Promise<void>;
}

export function createFarmService(dependencies: CoreServices & { friends: FriendService }): FarmService {
    const { api, cache, profile, friends } = dependencies;
    const setupStore = cache.createStore('farmSetup', { isProvider: false });

    async function enterFarm(pendingResponse: PendingResponse<Farm>): Promise<void> {
        try {
            await readResponse(pendingResponse);
        } catch (error) {
            // An earlier attempt succeeded, and its reply was lost.
            if (!hasErrorCode(error, 'already_in_farm')) throw error;
        }
        await profile.refreshProfile();
    }

    friends.friendships.store.subscribe(({ recordsById }) => {
        const hasFriendships = Object.keys(recordsById).length > 0;
        if (hasFriendships && profile.getFarmId() === null) setupStore.setState({ isProvider: true });
    });

    return {
        ...createFarmAdministration(dependencies),
        ...createFarmDeparture(dependencies),
        setupStore,
        createFarm: (name) => enterFarm(api.POST('/farms', { body: { name } })),
        joinFarm: (inviteCode) => enterFarm(api.POST('/farms/join', { body: { inviteCode } })),
        continueAsProvider() {
            setupStore.setState({ isProvider: true });
            return cache.flushChanges();
        },
    };
}
