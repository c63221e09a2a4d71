import { createEmitter, type Unsubscribe } from '@util/emitter';

/** A short message that the app shows as a toast. */
export interface Notice {
    kind: 'success' | 'info' | 'error';
    title: string;
    text?: string;
    action?: { label: string; onPress(): void };
    durationMs?: number;
}

export interface Notices {
    showNotice(notice: Notice): void;
    addListener(listener: (notice: Notice) => void): Unsubscribe;
}

export function createNotices(): Notices {
    const emitter = createEmitter<Notice>();
    return { showNotice: (notice) => void emitter.emitEvent(notice), addListener: emitter.addListener };
}
