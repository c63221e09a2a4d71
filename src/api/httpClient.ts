import createClient, { type Client } from 'openapi-fetch';

import type { Network } from '@platform/network';

import { ApiError, ConnectionError, hasErrorCode } from './errors';
import type { ErrorBody, paths } from './schema';

export type HttpClient = Client<paths>;

/** What a method of HttpClient returns. */
export type PendingResponse<Data> = Promise<{ data?: Data; error?: ErrorBody; response: Response }>;

interface HttpClientOptions {
    network: Pick<Network, 'serverUrl' | 'sendRequest'>;
    getToken(): string | null;
    timeoutMs?: number;
    /** Called for each response, with the local time at which its request was sent. */
    onResponse?(response: Response, sentAtMs: number): void;
}

const DEFAULT_TIMEOUT_MS = 20_000;
const NOT_MODIFIED = 304;
const PAYLOAD_TOO_LARGE = 413;

export function createHttpClient(options: HttpClientOptions): HttpClient {
    const { network, getToken, timeoutMs = DEFAULT_TIMEOUT_MS, onResponse } = options;

    async function sendRequest(request: Request): Promise<Response> {
        const token = getToken();
        if (token) request.headers.set('Authorization', `Bearer ${token}`);
        const sentAtMs = Date.now();
        const response = await network.sendRequest(request, AbortSignal.timeout(timeoutMs));
        // A late response must not put one user's data into the cache of the next.
        if (getToken() !== token) throw new Error(`The session changed during ${request.method} ${request.url}`);
        onResponse?.(response, sentAtMs);
        return response;
    }

    return createClient<paths>({ baseUrl: network.serverUrl, fetch: sendRequest });
}

async function awaitSuccess<Data>(pendingResponse: PendingResponse<Data>): PendingResponse<Data> {
    const result = await pendingResponse.catch((cause: unknown) => Promise.reject(new ConnectionError(cause)));
    const { ok, status } = result.response;
    if (ok || status === NOT_MODIFIED) return result;
    // A response without a code comes from a proxy, so it says nothing about the request, except for its size.
    const proxyCode = status === PAYLOAD_TOO_LARGE ? 'payload_too_large' : 'unavailable';
    throw new ApiError(result.error?.code ? result.error : { code: proxyCode, message: `HTTP status ${status}` });
}

/** Resolves to the response's body. Rejects with ApiError or ConnectionError. */
export async function readResponse<Data>(pendingResponse: PendingResponse<Data>): Promise<Data> {
    return (await awaitSuccess(pendingResponse)).data as Data;
}

/** Sends a GET that is conditional on etag. Resolves to null if the body is unchanged. */
export async function readIfModified<Data>(
    etag: string | null,
    sendRequest: (headers: Record<string, string>) => PendingResponse<Data>,
): Promise<{ data: Data; etag: string | null } | null> {
    const { data, response } = await awaitSuccess(sendRequest(etag ? { 'If-None-Match': etag } : {}));
    return response.status === NOT_MODIFIED ? null : { data: data as Data, etag: response.headers.get('ETag') };
}

/** Like readResponse, but a record that is already gone counts as deleted. */
export async function readDeletionResponse(pendingResponse: PendingResponse<unknown>): Promise<void> {
    await awaitSuccess(pendingResponse).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
    });
}
