import { readResponse } from '@api/httpClient';
import type { Friendship } from '@api/schema';

import type { ApiUser } from './apiUser';

export function requestFriendship(admin: ApiUser, farmId: string, provider: ApiUser): Promise<Friendship> {
    const body = { friendCode: provider.user.friendCode };
    return readResponse(admin.api.POST('/farms/{farmId}/friendships', { params: { path: { farmId } }, body }));
}

/** Makes provider an accepted friend of the farm. */
export async function addFriend(admin: ApiUser, farmId: string, provider: ApiUser): Promise<Friendship> {
    const { id } = await requestFriendship(admin, farmId, provider);
    return readResponse(provider.api.POST('/friendships/{id}/accept', { params: { path: { id } } }));
}
