export type Unsubscribe = () => void;

export interface Emitter<Payload = void> {
    addListener(listener: (payload: Payload) => void | Promise<void>): Unsubscribe;
    /** Calls every listener synchronously and resolves when all have finished. A failing listener is logged. */
    emitEvent(payload: Payload): Promise<void>;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
    const listeners = new Set<(payload: Payload) => void | Promise<void>>();
    return {
        addListener(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        async emitEvent(payload) {
            const calls = [...listeners].map(async (listener) => listener(payload));
            await Promise.all(
                calls.map((call) => call.catch((error) => console.error('Event listener failed', error))),
            );
        },
    };
}
