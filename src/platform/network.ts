import type { ManagerOptions } from 'socket.io-client';

import type { Unsubscribe } from '@util/emitter';

export interface Network {
    /** The server's origin, without a path. */
    serverUrl: string;
    sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
    socketTransports: ManagerOptions['transports'];
    /** Reports that the phone gained, lost or switched its network. It is a reason to retry, never to block a send. */
    addChangeListener(listener: () => void): Unsubscribe;
}
