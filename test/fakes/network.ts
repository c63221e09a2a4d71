import { WebSocket } from 'engine.io-client';

/** Maps "METHOD /path" to a function that returns a Response, or a value to send as JSON. */
export type FakeRoutes = Record<string, (request: Request) => unknown>;

/** A socket that neither connects nor fails. */
class IdleTransport extends WebSocket {
    doOpen() {
        return this;
    }
}

export function createJsonResponse(body: unknown, status = 200) {
    return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

/** A network without a server. A request that matches none of routes fails as if there were no connection. */
export function createFakeNetwork(routes: FakeRoutes = {}) {
    return {
        serverUrl: 'https://headland.test',
        socketTransports: [IdleTransport],
        addChangeListener: () => () => {},
        async sendRequest(request: Request) {
            const routeKey = `${request.method} ${new URL(request.url).pathname}`;
            const handleRequest = routes[routeKey];
            if (!handleRequest) throw new Error(`No fake route matches ${routeKey}`);
            const result = await handleRequest(request);
            return result instanceof Response ? result : createJsonResponse(result ?? {});
        },
    };
}
