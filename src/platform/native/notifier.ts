import { Platform } from 'react-native';

import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type {
    NotificationChannel,
    NotificationData,
    NotificationPermission,
    Notifier,
    SystemNotification,
} from '../notifier';

const PERIODIC_TASK_NAME = 'fetch-notifications';
/** The shortest interval that Android accepts. */
const PERIODIC_TASK_INTERVAL_MINUTES = 15;

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
    messages: 'Messages',
    tasks: 'Tasks and reminders',
    general: 'Other updates',
};

/** Repeating this changes nothing, and on iOS it does nothing. */
async function createChannels(): Promise<void> {
    for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
        await Notifications.setNotificationChannelAsync(channelId, {
            name,
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

function convertPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (response.status === 'granted') return 'granted';
    // Android 13 and later report the status "denied" also before the first question.
    return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function getData({ request }: Notifications.Notification): NotificationData {
    return (request.content.data ?? {}) as NotificationData;
}

async function submitNotification(
    { id, title, body, data }: SystemNotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger,
    });
}

export function createNativeNotifier(): Notifier {
    // Without a handler nothing shows in the foreground, and without sound Android shows no banner.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            // Android shows its question only once a channel exists.
            await createChannels();
            return convertPermission(await Notifications.requestPermissionsAsync());
        },
        showNotification: (notification) =>
            submitNotification(notification, Platform.OS === 'android' ? { channelId: notification.channel } : null),
        async dismissNotifications(isMatch) {
            for (const notification of await Notifications.getPresentedNotificationsAsync()) {
                if (isMatch(getData(notification)))
                    await Notifications.dismissNotificationAsync(notification.request.identifier);
            }
        },
        scheduleNotification: (notification, showAtMs) =>
            submitNotification(notification, {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: showAtMs,
                channelId: notification.channel,
            }),
        async listScheduledIds() {
            return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
        },
        cancelScheduledNotification: Notifications.cancelScheduledNotificationAsync,
        addTapListener(listener) {
            function handleResponse(response: Notifications.NotificationResponse | null): void {
                if (!response) return;
                // The library keeps the last tap, and would report it to the next listener again.
                Notifications.clearLastNotificationResponse();
                listener(getData(response.notification));
            }
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            handleResponse(Notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },
        definePeriodicTask(runTask) {
            defineTask(PERIODIC_TASK_NAME, async () => {
                try {
                    await runTask();
                    return BackgroundTaskResult.Success;
                } catch (error) {
                    console.warn(`Background task "${PERIODIC_TASK_NAME}" failed`, error);
                    return BackgroundTaskResult.Failed;
                }
            });
        },
        setPeriodicTaskEnabled: (isEnabled) =>
            isEnabled
                ? registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_TASK_INTERVAL_MINUTES })
                : unregisterTaskAsync(PERIODIC_TASK_NAME),
    };
}
