import type { Phone } from './phone';

/** Lets the next request with method reach the server, and then fails it as if the connection had dropped. */
export function loseNextReply({ platform: { network } }: Phone, method: string) {
    const { sendRequest } = network;
    network.sendRequest = async (request, signal) => {
        const response = await sendRequest(request, signal);
        if (request.method !== method) return response;
        network.sendRequest = sendRequest;
        throw new Error(`The reply to ${method} ${request.url} was dropped`);
    };
}
