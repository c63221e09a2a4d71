import type { Farm } from '@api/schema';
import { createEmitter, type Emitter } from '@util/emitter';

/** The moments at which services act. The sender of an event waits for its listeners. */
export interface Lifecycle {
    /** The token, cache and outbox are loaded. This also happens when the system starts a background task. */
    restored: Emitter;
    /** The user opened the app or returned to it. */
    enteredForeground: Emitter;
    enteredBackground: Emitter;
    /** The system started the periodic background task, which ends when the listeners have finished. */
    periodicTaskStarted: Emitter;
    /** The socket connected. A resynchronization starts at the same time. */
    connected: Emitter;
    sessionStarted: Emitter;
    /** The user signed out or the token was refused. The token is gone; the cache is cleared afterwards. */
    sessionEnding: Emitter;
    /** The user no longer belongs to this farm. Its cached data is cleared afterwards. */
    membershipEnding: Emitter<Farm>;
    /** The services are being disposed of: cancel timers. */
    disposed: Emitter;
}

export function createLifecycle(): Lifecycle {
    return {
        restored: createEmitter(),
        enteredForeground: createEmitter(),
        enteredBackground: createEmitter(),
        periodicTaskStarted: createEmitter(),
        connected: createEmitter(),
        sessionStarted: createEmitter(),
        sessionEnding: createEmitter(),
        membershipEnding: createEmitter(),
        disposed: createEmitter(),
    };
}
