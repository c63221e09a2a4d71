import { readResponse } from '@api/httpClient';
import type { LocationUpdate } from '@api/schema';
import type { ApiUser } from '@dev/apiUser';

export async function setSharing({ api }: ApiUser, sharingOn: boolean) {
    await readResponse(api.PUT('/me/sharing', { body: { sharingOn } }));
}

/** Turns the user's sharing on and sends a current fix through the API. */
export async function shareFix(apiUser: ApiUser, fix: Partial<LocationUpdate>) {
    await setSharing(apiUser, true);
    const body = { lat: 52.42, lng: 0.265, accuracyM: 4, recordedAt: new Date().toISOString(), ...fix };
    await readResponse(apiUser.api.POST('/locations', { body }));
}
