import { Platform } from 'react-native';

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createNativeNotifier } from './notifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
    id: 'server-id',
    channel: 'tasks',
    title: 'New task',
    body: 'Oil',
    data: { taskId: 'oil' },
} as const;
const library = jest.mocked(Notifications);

function createNativeNotification(identifier: string, data: object) {
    return { request: { identifier, content: { data } } } as Notifications.Notification;
}

beforeEach(() => jest.resetAllMocks());

test('notifications show as banners in the foreground', async () => {
    createNativeNotifier();

    const handler = library.setNotificationHandler.mock.lastCall![0]!;

    expect(await handler.handleNotification(createNativeNotification('id', {}))).toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound: true,
    });
});

test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['not yet asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['not yet asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('a permission that is %s is mapped', async (_, response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

    expect(await createNativeNotifier().getPermission()).toBe(expectedPermission);
});

test('the channels exist before permission is requested', async () => {
    let existingChannelIds: string[] = [];
    library.requestPermissionsAsync.mockImplementation(async () => {
        existingChannelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
        return { status: 'granted' } as Notifications.NotificationPermissionsStatus;
    });

    await createNativeNotifier().requestPermission();

    expect(existingChannelIds).toEqual(['messages', 'tasks', 'general']);
});

test("a notification is shown at once under the server's id, on Android in its channel", async () => {
    await createNativeNotifier().showNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'server-id',
        content: { title: 'New task', body: 'Oil', data: { taskId: 'oil' }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: 'tasks' } : null,
    });
});

test('a scheduled notification has a date trigger', async () => {
    await createNativeNotifier().scheduleNotification(NOTIFICATION, 1_800_000_000_000);

    expect(library.scheduleNotificationAsync.mock.lastCall![0].trigger).toEqual({
        type: 'date',
        date: 1_800_000_000_000,
        channelId: 'tasks',
    });
});

test('only matching notifications are dismissed', async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue([
        createNativeNotification('task', { taskId: 'oil' }),
        createNativeNotification('message', { conversationId: 'farm' }),
    ]);

    await createNativeNotifier().dismissNotifications((data) => data.conversationId === 'farm');

    expect(library.dismissNotificationAsync.mock.calls).toEqual([['message']]);
});

test('the tap that launched the app is reported and cleared', () => {
    library.getLastNotificationResponse.mockReturnValue({
        actionIdentifier: 'default',
        notification: createNativeNotification('task', { taskId: 'oil' }),
    });
    const handleTap = jest.fn();

    createNativeNotifier().addTapListener(handleTap);

    expect(handleTap.mock.calls).toEqual([[{ taskId: 'oil' }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the periodic task is registered under the name that it was defined with', async () => {
    const notifier = createNativeNotifier();
    notifier.definePeriodicTask(async () => {});

    await notifier.setPeriodicTaskEnabled(true);

    expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall![0], { minimumInterval: 15 });
});

test('a periodic task that rejects is reported to the system as failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    createNativeNotifier().definePeriodicTask(() => Promise.reject(new Error('keychain is locked')));

    const executeTask = (defineTask as jest.Mock).mock.lastCall[1];

    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
