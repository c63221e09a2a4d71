import type { NotificationData, NotificationPermission, SystemNotification } from '@platform/notifier';

/** Records what the system would show in state. */
export function createFakeNotifier() {
    const state = {
        permission: 'granted' as NotificationPermission,
        /** What the user answers to the system's question. */
        permissionAnswer: 'granted' as NotificationPermission,
        permissionRequestCount: 0,
        /** One entry for each time a notification was shown, until it is dismissed. */
        shownNotifications: [] as SystemNotification[],
        reminders: [] as (SystemNotification & { dueAtMs: number })[],
        isPeriodicTaskEnabled: false,
    };
    let periodicTask: (() => Promise<void>) | undefined;
    let tapListener: ((data: NotificationData) => void) | undefined;
    let unhandledTap: NotificationData | undefined;
    return {
        state,
        tapNotification(data: NotificationData) {
            if (tapListener) tapListener(data);
            else unhandledTap = data;
        },
        runPeriodicTask: async () => periodicTask?.(),
        getPermission: async () => state.permission,
        async requestPermission() {
            state.permissionRequestCount += 1;
            state.permission = state.permissionAnswer;
            return state.permission;
        },
        showNotification: async (notification: SystemNotification) => void state.shownNotifications.push(notification),
        async dismissNotifications(isMatch: (data: NotificationData) => boolean) {
            state.shownNotifications = state.shownNotifications.filter(({ data }) => !isMatch(data));
        },
        async scheduleNotification(notification: SystemNotification, dueAtMs: number) {
            state.reminders = [
                ...state.reminders.filter(({ id }) => id !== notification.id),
                { ...notification, dueAtMs },
            ];
        },
        listScheduledIds: async () => state.reminders.map(({ id }) => id),
        async cancelScheduledNotification(cancelledId: string) {
            state.reminders = state.reminders.filter(({ id }) => id !== cancelledId);
        },
        addTapListener(listener: (data: NotificationData) => void) {
            tapListener = listener;
            if (unhandledTap) listener(unhandledTap);
            unhandledTap = undefined;
            return () => void (tapListener = undefined);
        },
        definePeriodicTask: (runTask: () => Promise<void>) => void (periodicTask = runTask),
        setPeriodicTaskEnabled: async (isEnabled: boolean) => void (state.isPeriodicTaskEnabled = isEnabled),
    };
}
