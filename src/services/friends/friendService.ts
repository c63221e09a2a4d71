import { readDeletionResponse, readResponse } from '@api/httpClient';
import type { Friendship } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { PhotoService } from '../photos/photoService';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';

/** The friendships of the user's farm and those in which the user is the provider. Every change needs a connection. */
export interface FriendService {
    friendships: CachedCollection<Friendship>;
    /** Resolves to the existing friendship if the farm already has one with that user. */
    requestFriendship(farmId: string, friendCode: string): Promise<Friendship>;
    acceptFriendship(id: string): Promise<void>;
    /** Declines, withdraws or ends the friendship. */
    endFriendship(id: string): Promise<void>;
}

export function createFriendService(core: CoreServices & { photos: PhotoService }): FriendService {
    const { api, photos, profile } = core;
    const friendships = createCachedCollection<Friendship>(core, {
        name: 'friendships',
        getId: (friendship) => friendship.id,
        fetchPage: ({ headers }) => api.GET('/friendships', { headers }),
    });

    // A removed friend must not keep the photos of the farm's tasks.
    friendships.store.subscribe(({ recordsById }, previousState) => {
        const hasLostFarm = Object.values(previousState.recordsById).some(
            ({ id, providerUserId, status }) =>
                !recordsById[id] && status === 'accepted' && providerUserId === profile.getUserId(),
        );
        if (hasLostFarm) void photos.clearImageCache();
    });

    return {
        friendships,
        async requestFriendship(farmId, friendCode) {
            const friendship = await readResponse(
                api.POST('/farms/{farmId}/friendships', { params: { path: { farmId } }, body: { friendCode } }),
            );
            friendships.putRecord(friendship);
            return friendship;
        },
        async acceptFriendship(id) {
            friendships.putRecord(
                await readResponse(api.POST('/friendships/{id}/accept', { params: { path: { id } } })),
            );
        },
        async endFriendship(id) {
            await readDeletionResponse(api.DELETE('/friendships/{id}', { params: { path: { id } } }));
            friendships.removeRecord(id);
        },
    };
}
