import { io, type Socket } from 'socket.io-client';

import type { Network } from '@platform/network';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import { ApiError, ConnectionError } from './errors';
import type { Acknowledgement, ClientEvents, ServerEvents } from './schema';

export interface SocketClient {
    /** Replaces any open connection with a new one, which reconnects by itself until closeConnection. */
    openConnection(token: string): void;
    closeConnection(): void;
    isConnected(): boolean;
    /** Resolves to the acknowledgement's result. Rejects with ApiError or ConnectionError; it never buffers. */
    emitEvent<Name extends keyof ClientEvents>(name: Name, payload: Required<ClientEvents>[Name]): Promise<unknown>;
    /** The listener stays registered across connections. */
    addEventListener<Name extends keyof ServerEvents>(
        name: Name,
        listener: (payload: Required<ServerEvents>[Name]) => void | Promise<void>,
    ): Unsubscribe;
}

interface SocketClientOptions {
    network: Network;
    onConnect(): void;
    onConnectFailure(): void;
    onUnauthorized(): void;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export function createSocketClient(options: SocketClientOptions): SocketClient {
    const { network, onConnect, onConnectFailure, onUnauthorized } = options;
    const events = createEmitter<{ name: string; payload: unknown }>();
    let socket: Socket | null = null;

    function closeConnection(): void {
        socket?.off().offAny().disconnect();
        socket = null;
    }

    return {
        openConnection(token) {
            closeConnection();
            socket = io(network.serverUrl, { transports: network.socketTransports, auth: { token }, forceNew: true });
            socket.onAny((name: string, payload: unknown) => events.emitEvent({ name, payload }));
            socket.on('connect', onConnect);
            socket.on('connect_error', (error: Error & { data?: { code?: string } }) =>
                error.data?.code === 'unauthorized' ? onUnauthorized() : onConnectFailure(),
            );
            socket.on('disconnect', (reason) => {
                // The server sends DISCONNECT only for a revoked token.
                if (reason === 'io server disconnect') onUnauthorized();
            });
        },
        closeConnection,
        isConnected: () => socket?.connected ?? false,
        async emitEvent(name, payload) {
            if (!socket?.connected) throw new ConnectionError();
            const acknowledgement: Acknowledgement = await socket
                .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
                .emitWithAck(name, payload)
                .catch((cause: unknown) => Promise.reject(new ConnectionError(cause)));
            const { ok, result, code = 'internal', message = '' } = acknowledgement;
            if (!ok) throw new ApiError({ code, message });
            return result;
        },
        addEventListener(name, listener) {
            return events.addListener(async (event) => {
                if (event.name === name) await listener(event.payload as Parameters<typeof listener>[0]);
            });
        },
    };
}
