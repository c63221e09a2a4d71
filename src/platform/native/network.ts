import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

export function createNativeNetwork(serverUrl: string): Network {
    // The default reachability check contacts a third-party host, and the socket already shows whether ours answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // socket.io-client would take a path, even a trailing slash, as a namespace.
        serverUrl: new URL(serverUrl).origin,
        sendRequest: (request, signal) => fetch(request, { signal }),
        socketTransports: ['websocket'],
        addChangeListener(listener) {
            let previousNetwork: string | undefined;
            // NetInfo also reports the initial state and changes of signal strength.
            return NetInfo.addEventListener(({ type, isConnected }) => {
                const network = `${type}:${isConnected}`;
                if (previousNetwork !== undefined && network !== previousNetwork) listener();
                previousNetwork = network;
            });
        },
    };
}
