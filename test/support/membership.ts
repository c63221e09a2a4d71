import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';

export function removeMember(admin: ApiUser, farmId: string, member: ApiUser) {
    const params = { path: { farmId, userId: member.user.id } };
    return readResponse(admin.api.DELETE('/farms/{farmId}/members/{userId}', { params }));
}

export function endFriendship({ api }: ApiUser, id: string) {
    return readResponse(api.DELETE('/friendships/{id}', { params: { path: { id } } }));
}

/** Makes the server refuse the token, as it does after 90 days without use. */
export function invalidateToken(apiUser: ApiUser) {
    return readResponse(apiUser.api.POST('/auth/sign-out'));
}
