import { createHttpClient, type HttpClient, readResponse } from '@api/httpClient';
import type { Farm, Session } from '@api/schema';

/** A user who acts through the HTTP API of the development server, without the app. */
export interface ApiUser extends Session {
    api: HttpClient;
    serverUrl: string;
}

export function createApi(serverUrl: string, token: string | null): HttpClient {
    const sendRequest = (request: Request, signal: AbortSignal): Promise<Response> => fetch(request, { signal });
    return createHttpClient({ network: { serverUrl, sendRequest }, getToken: () => token });
}

/** Returns the newest sign-in mail to email, or to anyone. Both fields are empty if there is none. */
export async function fetchSignInMail(serverUrl: string, email: string = ''): Promise<{ email: string; code: string }> {
    const response = await fetch(`${serverUrl}/dev/mail?email=${encodeURIComponent(email)}`);
    return response.json();
}

/** Signs in by code with a new token. The first sign-in creates the account. */
export async function signInByEmail(serverUrl: string, email: string): Promise<ApiUser> {
    const anonymousApi = createApi(serverUrl, null);
    await readResponse(anonymousApi.POST('/auth/code/request', { body: { email } }));
    const { code } = await fetchSignInMail(serverUrl, email);
    const session = await readResponse(anonymousApi.POST('/auth/code/verify', { body: { email, code } }));
    // Repeated test logins would otherwise reach the hourly limit of code requests.
    await fetch(`${serverUrl}/dev/code-requests?email=${encodeURIComponent(email)}`, { method: 'DELETE' });
    return { ...session, serverUrl, api: createApi(serverUrl, session.token) };
}

export async function createNamedUser(serverUrl: string, email: string, displayName: string): Promise<ApiUser> {
    const apiUser = await signInByEmail(serverUrl, email);
    return { ...apiUser, user: await readResponse(apiUser.api.PATCH('/me', { body: { displayName } })) };
}

/** Creates a farm that owner owns and that members join in order. */
export async function createFarmWithMembers(name: string, owner: ApiUser, members: ApiUser[]): Promise<Farm> {
    const farm = await readResponse(owner.api.POST('/farms', { body: { name } }));
    for (const member of members) {
        await readResponse(member.api.POST('/farms/join', { body: { inviteCode: farm.inviteCode } }));
    }
    return farm;
}
