import type { StoreApi } from 'zustand/vanilla';

import { type PendingResponse, readDeletionResponse } from '@api/httpClient';

import type { CoreServices } from '../core/coreServices';

/** The end of a membership that the user has not yet acknowledged. */
export interface Departure {
    farmName: string;
    /** True if the user left the farm, or deleted it, on this phone. */
    isVoluntary: boolean;
}

export interface FarmDeparture {
    departureStore: StoreApi<{ departure: Departure | null }>;
    leaveFarm(farmId: string, userId: string): Promise<void>;
    /** The way to leave for an owner who is the only member. */
    deleteFarm(farmId: string): Promise<void>;
    /** Discards the unsent changes, which are kept until then so that the user can copy them. */
    acknowledgeDeparture(): Promise<void>;
}

export function createFarmDeparture({ api, cache, lifecycle, outbox, profile }: CoreServices): FarmDeparture {
    const departureStore = cache.createStore<{ departure: Departure | null }>(
        'departure',
        { departure: null },
        { scope: 'account' },
    );
    let isVoluntary = false;

    async function endMembership(pendingResponse: PendingResponse<unknown>): Promise<void> {
        isVoluntary = true;
        try {
            await readDeletionResponse(pendingResponse);
            await profile.refreshProfile();
        } finally {
            isVoluntary = false;
        }
    }

    lifecycle.membershipEnding.addListener((farm) => {
        const needsExplanation = !isVoluntary || outbox.store.getState().items.length > 0;
        if (needsExplanation) departureStore.setState({ departure: { farmName: farm.name, isVoluntary } });
    });

    return {
        departureStore,
        leaveFarm: (farmId, userId) =>
            endMembership(api.DELETE('/farms/{farmId}/members/{userId}', { params: { path: { farmId, userId } } })),
        deleteFarm: (farmId) => endMembership(api.DELETE('/farms/{farmId}', { params: { path: { farmId } } })),
        async acknowledgeDeparture() {
            await outbox.discardItems(() => true);
            departureStore.setState({ departure: null });
            await cache.flushChanges();
        },
    };
}
