import type { WebSocket } from 'engine.io-client';

import type { Network } from '@platform/network';
import { createEmitter } from '@util/emitter';

export interface SwitchableNetwork extends Network {
    setOnline(isOnline: boolean): void;
}

/** A real network connection with an airplane mode. Transport is the WebSocket transport of the browser or of Node. */
export function createSwitchableNetwork(serverUrl: string, Transport: typeof WebSocket): SwitchableNetwork {
    const changes = createEmitter();
    let isOnline = true;

    function requireConnection(): void {
        if (!isOnline) throw new Error('Airplane mode is on');
    }

    class SwitchableTransport extends Transport {
        override doOpen(): this {
            if (isOnline) return super.doOpen();
            // The client registers its error listener after this call.
            queueMicrotask(() => this.onError('Airplane mode is on', undefined));
            return this;
        }
    }

    return {
        serverUrl,
        socketTransports: [SwitchableTransport],
        addChangeListener: changes.addListener,
        async sendRequest(request, signal) {
            requireConnection();
            const response = await fetch(request, { signal });
            requireConnection();
            return response;
        },
        setOnline(nextIsOnline) {
            if (nextIsOnline === isOnline) return;
            isOnline = nextIsOnline;
            void changes.emitEvent();
        },
    };
}
