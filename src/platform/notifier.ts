import type { Unsubscribe } from '@util/emitter';

/** "undetermined" means that the system would show its question. Android does so until the second refusal. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** On Android, the user can silence each channel separately. */
export type NotificationChannel = 'messages' | 'tasks' | 'general';

/** Identifies what a tap opens. */
export type NotificationData = Partial<Record<string, string>>;

export interface SystemNotification {
    /** A notification replaces an earlier one with the same id. */
    id: string;
    channel: NotificationChannel;
    title: string;
    body: string;
    data: NotificationData;
}

/** The system's notifications and its periodic background task. */
export interface Notifier {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    showNotification(notification: SystemNotification): Promise<void>;
    dismissNotifications(isMatch: (data: NotificationData) => boolean): Promise<void>;
    /** showAtMs is a time of the phone's clock. */
    scheduleNotification(notification: SystemNotification, showAtMs: number): Promise<void>;
    listScheduledIds(): Promise<string[]>;
    cancelScheduledNotification(id: string): Promise<void>;
    /** Also reports, once, a tap that happened before the call, such as the one that launched the app. */
    addTapListener(listener: (data: NotificationData) => void): Unsubscribe;
    /** Must be called while the bundle loads, because a background start renders nothing. */
    definePeriodicTask(runTask: () => Promise<void>): void;
    setPeriodicTaskEnabled(isEnabled: boolean): Promise<void>;
}
