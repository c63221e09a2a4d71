import type { Unsubscribe } from '@util/emitter';

export interface Device {
    generateId(): string;
    isInForeground(): boolean;
    addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
    playHapticFeedback(): void;
    copyText(text: string): Promise<void>;
    /** Opens the system's share sheet. */
    shareText(text: string): Promise<void>;
    /** Opens the app's page in the system settings. */
    openSettings(): Promise<void>;
    setKeepAwake(isEnabled: boolean): Promise<void>;
}
