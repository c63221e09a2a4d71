import type { NotificationData, NotificationPermission, Notifier, SystemNotification } from '@platform/notifier';
import { createEmitter } from '@util/emitter';

import { deviceStore } from '../deviceStore';
import { showSystemBanner } from './systemBanner';

const SCHEDULE_POLL_INTERVAL_MS = 1000;
const PERIODIC_TASK_INTERVAL_MS = 15 * 60_000;

async function getPermission(): Promise<NotificationPermission> {
    return deviceStore.getState().areNotificationsAllowed ? 'granted' : 'denied';
}

export function createPreviewNotifier(): Notifier {
    const taps = createEmitter<NotificationData>();
    const schedule = new Map<string, { notification: SystemNotification; showAtMs: number }>();
    let visibleData: NotificationData | undefined;
    let isPeriodicTaskEnabled = false;

    async function showNotification({ title, body, data }: SystemNotification): Promise<void> {
        visibleData = data;
        showSystemBanner({ title, text: body, onPress: () => void taps.emitEvent(data) });
    }

    setInterval(() => {
        for (const [id, { notification, showAtMs }] of schedule) {
            if (showAtMs > Date.now()) continue;
            schedule.delete(id);
            void showNotification(notification);
        }
    }, SCHEDULE_POLL_INTERVAL_MS);

    return {
        getPermission,
        requestPermission: getPermission,
        showNotification,
        async dismissNotifications(isMatch) {
            if (visibleData && isMatch(visibleData)) document.querySelector('.system-banner')?.remove();
        },
        scheduleNotification: async (notification, showAtMs) =>
            void schedule.set(notification.id, { notification, showAtMs }),
        listScheduledIds: async () => [...schedule.keys()],
        cancelScheduledNotification: async (id) => void schedule.delete(id),
        addTapListener: taps.addListener,
        definePeriodicTask: (runTask) =>
            void setInterval(() => isPeriodicTaskEnabled && runTask(), PERIODIC_TASK_INTERVAL_MS),
        setPeriodicTaskEnabled: async (isEnabled) => void (isPeriodicTaskEnabled = isEnabled),
    };
}
