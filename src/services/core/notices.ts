import { createEmitter, type Unsubscribe } from '@util/emitter';

/** A short message that the app shows as a toast. */
export interface Notice {
    kind: 'success' | 'info' | 'error';
    title: string;
    text?: string;
    action?: { label: string; onPress(): void };
    durationMs?: number;
    /** If true, it waits for earlier queued notices, and no later notice replaces it. */
    isQueued?: boolean;
}

export interface Notices {
    showNotice(notice: Notice): void;
    addListener(listener: (notice: Notice) => void): Unsubscribe;
}

export function createNotices(): Notices {
    const emitter = createEmitter<Notice>();
    return { showNotice: (notice) => void emitter.emitEvent(notice), addListener: emitter.addListener };
}

/** Returns the notices that remain to be shown, in order, after notice is added to them. */
export function addNotice(pendingNotices: Notice[], notice: Notice): Notice[] {
    const queuedNotices = pendingNotices.filter(({ isQueued }) => isQueued);
    return notice.isQueued ? [...queuedNotices, notice] : [notice, ...queuedNotices];
}
