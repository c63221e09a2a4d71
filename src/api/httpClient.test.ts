import { createFakeNetwork, createJsonResponse } from '@test/fakes/network';

import { ConnectionError, isPermanentError } from './errors';
import { createHttpClient, readResponse } from './httpClient';

function requestMe(handleRequest: () => Response, getToken = () => 'token') {
    return readResponse(
        createHttpClient({ network: createFakeNetwork({ 'GET /me': handleRequest }), getToken }).GET('/me'),
    );
}

test.each([
    [400, 'validation_failed', true],
    [404, 'not_found', true],
    [409, 'invalid_transition', true],
    [401, 'unauthorized', false],
    [429, 'rate_limited', false],
    [500, 'internal', false],
    [503, 'unavailable', false],
])('%i %s is permanent: %s', async (status, code, expectedIsPermanent) => {
    const error = await requestMe(() => createJsonResponse({ code, message: '' }, status)).catch((cause) => cause);

    expect(isPermanentError(error)).toBe(expectedIsPermanent);
});

test("a proxy's error page is not taken as a refusal", async () => {
    await expect(requestMe(() => new Response('<h1>Not found</h1>', { status: 404 }))).rejects.toMatchObject({
        code: 'unavailable',
    });
});

test("a captive portal's page counts as no connection", async () => {
    await expect(requestMe(() => new Response('<h1>Log in to the Wi-Fi</h1>'))).rejects.toBeInstanceOf(ConnectionError);
});

test('a response that arrives after the session changed is discarded', async () => {
    const getToken = jest.fn().mockReturnValueOnce('previous token').mockReturnValue('next token');

    await expect(requestMe(() => createJsonResponse({}), getToken)).rejects.toBeInstanceOf(ConnectionError);
});
