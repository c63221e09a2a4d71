import type { NotificationData } from '@platform/notifier';
import { createEmitter, type Unsubscribe } from '@util/emitter';

import type { CoreServices } from '../core/coreServices';
import type { Notice } from '../core/notices';
import { createSystemNotification, type LocalNotification } from './localNotification';

type SuppressionRule = (data: NotificationData) => boolean;

/** Decides how a notification reaches the user, and reports taps. */
export interface Presenter {
    /** Without permission, it is shown as a notice inside the app. Never rejects. */
    showNotification(notification: LocalNotification): Promise<void>;
    /**
     * Shows notice while the app is open, and otherwise a notification whose tap opens data. If that is not possible,
     * the notice is stored until the app is opened. Never rejects.
     */
    alertUser(notice: Notice, data?: NotificationData): Promise<void>;
    /** Returns the action of a notice that opens what a tap on a notification with data would. */
    createOpenAction(data: NotificationData): Notice['action'];
    /** Dismisses the conversation's notifications, and shows no new ones while the app is in the foreground. */
    suppressConversation(conversationId: string): Unsubscribe;
    /** No notification that matches a rule is shown, in the foreground or the background. */
    addSuppressionRule(isMatch: SuppressionRule): Unsubscribe;
    /** Dismisses the shown notifications that a rule now matches. Never rejects. */
    dismissSuppressedNotifications(): Promise<void>;
    /** Also reports the tap that launched the app. */
    addTapListener(listener: (data: NotificationData) => void): Unsubscribe;
}

const ALERT_DURATION_MS = 10_000;

type Dependencies = Pick<CoreServices, 'platform' | 'cache' | 'lifecycle' | 'notices'>;

export function createPresenter({ platform, cache, lifecycle, notices }: Dependencies): Presenter {
    const { notifier, device } = platform;
    const deferredStore = cache.createStore<{ alerts: Notice[] }>('deferredAlerts', { alerts: [] });
    const noticeTaps = createEmitter<NotificationData>();
    const suppressionRules = new Set<SuppressionRule>();

    function addSuppressionRule(isMatch: SuppressionRule): Unsubscribe {
        suppressionRules.add(isMatch);
        return () => void suppressionRules.delete(isMatch);
    }

    function isSuppressed(data: NotificationData = {}): boolean {
        return [...suppressionRules].some((isMatch) => isMatch(data));
    }

    async function dismissSuppressedNotifications(): Promise<void> {
        await notifier
            .dismissNotifications(isSuppressed)
            .catch((error: unknown) => console.warn('Notifications were not dismissed', error));
    }

    function createOpenAction(data: NotificationData): Notice['action'] {
        return { label: 'Open', onPress: () => void noticeTaps.emitEvent(data) };
    }

    /** Resolves to whether the system has shown the notification. */
    async function showSystemNotification(notification: LocalNotification): Promise<boolean> {
        try {
            if ((await notifier.getPermission()) !== 'granted') return false;
            await notifier.showNotification(createSystemNotification(notification));
            return true;
        } catch (error) {
            console.warn(`Notification ${notification.id} was not shown`, error);
            return false;
        }
    }

    async function showNotification(notification: LocalNotification): Promise<void> {
        const { title, body, data } = notification;
        if (isSuppressed(data) || (await showSystemNotification(notification)) || !device.isInForeground()) return;
        notices.showNotice({ kind: 'info', title, text: body, action: data && createOpenAction(data) });
    }

    function showAlert(notice: Notice): void {
        notices.showNotice({ durationMs: ALERT_DURATION_MS, isQueued: true, ...notice });
    }

    async function alertUser(notice: Notice, data?: NotificationData): Promise<void> {
        const { kind, title, text, isQueued = true } = notice;
        if (device.isInForeground()) {
            showAlert(notice);
        } else if (!(await showSystemNotification({ id: device.generateId(), title, body: text ?? '', data }))) {
            deferredStore.setState(({ alerts }) => ({ alerts: [...alerts, { kind, title, text, isQueued }] }));
            await cache.flushChanges().catch((error: unknown) => console.warn('Deferred alert was not stored', error));
        }
    }

    function showDeferredAlerts(): void {
        const { alerts } = deferredStore.getState();
        alerts.forEach(showAlert);
        if (alerts.length > 0) deferredStore.setState({ alerts: [] });
    }

    lifecycle.enteredForeground.addListener(showDeferredAlerts);
    lifecycle.enteredForeground.addListener(dismissSuppressedNotifications);

    return {
        showNotification,
        addSuppressionRule,
        dismissSuppressedNotifications,
        createOpenAction,
        alertUser,
        suppressConversation(conversationId) {
            const removeRule = addSuppressionRule(
                (data) => device.isInForeground() && data.conversationId === conversationId,
            );
            void dismissSuppressedNotifications();
            return removeRule;
        },
        addTapListener(listener) {
            const subscriptions = [noticeTaps.addListener(listener), notifier.addTapListener(listener)];
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}
