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
    /** Shows notice while the app is open, and otherwise a notification whose tap opens data. Never rejects. */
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

type Dependencies = Pick<CoreServices, 'platform' | 'lifecycle' | 'notices'>;

export function createPresenter({ platform: { notifier, device }, lifecycle, notices }: Dependencies): Presenter {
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

    async function showNotification(notification: LocalNotification): Promise<void> {
        if (isSuppressed(notification.data)) return;
        try {
            if ((await notifier.getPermission()) === 'granted') {
                await notifier.showNotification(createSystemNotification(notification));
            } else if (device.isInForeground()) {
                const { title, body, data } = notification;
                notices.showNotice({ kind: 'info', title, text: body, action: data && createOpenAction(data) });
            }
        } catch (error) {
            console.warn(`Notification ${notification.id} was not shown`, error);
        }
    }

    lifecycle.enteredForeground.addListener(dismissSuppressedNotifications);

    return {
        showNotification,
        addSuppressionRule,
        dismissSuppressedNotifications,
        createOpenAction,
        async alertUser(notice, data) {
            if (device.isInForeground()) notices.showNotice({ durationMs: ALERT_DURATION_MS, ...notice });
            else
                await showNotification({ id: device.generateId(), title: notice.title, body: notice.text ?? '', data });
        },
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
