import type { Cache } from '../cache/cache';

/** The server's time, estimated from the phone's clock and the offset that responses reveal. */
export interface ServerClock {
    getNowMs(): number;
    /** Returns the current time in RFC 3339 format. */
    getTimestamp(): string;
    /** Returns what must be added to a time of the phone's clock. */
    getOffsetMs(): number;
    recordResponse(response: Response, sentAtMs: number): void;
}

export function createServerClock(cache: Cache): ServerClock {
    const store = cache.createStore('serverClock', { offsetMs: 0 }, { scope: 'device' });
    const getOffsetMs = (): number => store.getState().offsetMs;
    const getNowMs = (): number => Date.now() + getOffsetMs();
    return {
        getNowMs,
        getOffsetMs,
        getTimestamp: () => new Date(getNowMs()).toISOString(),
        recordResponse(response, sentAtMs) {
            const serverTimeMs = Number(response.headers.get('Server-Time'));
            if (!serverTimeMs) return;
            // The server read its clock between sentAtMs and now. The offset moves only as far as that proves it
            // wrong, so a slow response does not disturb it.
            const offsetMs = Math.min(Math.max(getOffsetMs(), serverTimeMs - Date.now()), serverTimeMs - sentAtMs);
            if (offsetMs !== getOffsetMs()) store.setState({ offsetMs });
        },
    };
}
