import { ApiError } from '@api/errors';
import type { Me } from '@api/schema';
import { createJsonResponse } from '@test/fakes/network';
import { createOfflineCore } from '@test/support/offlineCore';

import { createNotificationService } from './notificationService';

const MESSAGE = { id: 'message', title: 'Anna Berg', body: 'Bay 2', data: { conversationId: 'farm-chat' } };

function createApp(...coreArguments: Parameters<typeof createOfflineCore>) {
    const core = createOfflineCore(...coreArguments);
    return { ...core, notifications: createNotificationService(core), system: core.platform.notifier.state };
}

async function sendRefusedChange({ credentials, profile, outbox }: ReturnType<typeof createApp>) {
    await credentials.updateTokens({ token: 'token' });
    profile.store.setState({ me: { user: { id: 'tom' }, farm: { id: 'farm' } } as Me });
    const command = outbox.defineCommand<null>({
        entity: 'task.edit',
        queue: 'commands',
        sendPayload: () => Promise.reject(new ApiError({ code: 'forbidden', message: 'forbidden' })),
        describePayload: () => ({ title: 'Task edit' }),
    });
    await command.enqueueItem(null, { recordId: 'task' });
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

describe('the open conversation', () => {
    test('causes no notification, while another one does', async () => {
        const { notifications, system } = createApp();
        notifications.suppressConversation('farm-chat');

        await notifications.showNotification(MESSAGE);
        await notifications.showNotification({ ...MESSAGE, id: 'other', data: { conversationId: 'direct-chat' } });

        expect(system.shownNotifications).toMatchObject([{ id: 'other', channel: 'messages' }]);
    });

    test('has its earlier notifications dismissed', async () => {
        const { notifications, system } = createApp();
        await notifications.showNotification(MESSAGE);

        notifications.suppressConversation('farm-chat');

        expect(system.shownNotifications).toEqual([]);
    });

    test('notifies while the app is in the background', async () => {
        const { notifications, platform, system } = createApp();
        notifications.suppressConversation('farm-chat');
        await platform.device.setForeground(false);

        await notifications.showNotification(MESSAGE);

        expect(system.shownNotifications).toMatchObject([MESSAGE]);
    });

    test('notifies again once it is closed', async () => {
        const { notifications, system } = createApp();
        const endSuppression = notifications.suppressConversation('farm-chat');
        endSuppression();

        await notifications.showNotification(MESSAGE);

        expect(system.shownNotifications).toMatchObject([MESSAGE]);
    });
});

test('without permission a notification becomes a notice whose action counts as a tap', async () => {
    const { notifications, system, getNotices } = createApp();
    const handleTap = jest.fn();
    notifications.addTapListener(handleTap);
    system.permission = 'denied';
    await notifications.showNotification(MESSAGE);

    getNotices()[0].action.onPress();

    expect(handleTap).toHaveBeenCalledWith(MESSAGE.data);
});

test('without permission an alert from the background is shown once when the app is next opened', async () => {
    const { notifications, platform, system } = createApp();
    system.permission = 'denied';
    await platform.device.setForeground(false);
    await notifications.alertUser({ kind: 'info', title: 'Recording stopped' });
    const restartedApp = createApp(platform);
    await restartedApp.runtime.startServices();

    await platform.device.setForeground(true);
    await platform.device.setForeground(true);

    expect(restartedApp.getNotices()).toMatchObject([{ title: 'Recording stopped' }]);
});

test('the permission question is not repeated although Android would show it again', async () => {
    const { notifications, system } = createApp();
    Object.assign(system, { permission: 'undetermined', permissionAnswer: 'undetermined' });

    await notifications.requestPermission();
    await notifications.requestPermission();

    expect(system.permissionRequestCount).toBe(1);
    expect(notifications.permissionStore.getState().permission).toBe('denied');
});

test('reminders are scheduled once permission is granted', async () => {
    const { notifications, system } = createApp();
    system.permission = 'undetermined';
    await notifications.replaceReminders([{ ...MESSAGE, dueAtMs: Date.now() + 60_000 }]);
    expect(system.reminders).toEqual([]);

    await notifications.requestPermission();

    expect(system.reminders).toHaveLength(1);
});

test('a suppression rule also applies in the background', async () => {
    const { notifications, platform, system } = createApp();
    notifications.addSuppressionRule((data) => data.conversationId === 'farm-chat');
    await platform.device.setForeground(false);

    await notifications.showNotification(MESSAGE);

    expect(system.shownNotifications).toEqual([]);
});

test('a change that is refused because the user was removed from the farm raises no notice', async () => {
    const app = createApp();
    jest.spyOn(app.platform.network, 'sendRequest').mockResolvedValueOnce(
        createJsonResponse({ user: { id: 'tom' }, farm: null }),
    );

    await sendRefusedChange(app);

    expect(app.getNotices()).toEqual([]);
});

test('a refused change raises an error notice', async () => {
    const app = createApp();

    await sendRefusedChange(app);

    expect(app.getNotices()).toMatchObject([
        { kind: 'error', title: 'Not sent: Task edit', text: 'You are not allowed to do this' },
    ]);
});

test('a change that is refused in the background raises a notification', async () => {
    const app = createApp();
    await app.platform.device.setForeground(false);

    await sendRefusedChange(app);

    expect(app.system.shownNotifications).toMatchObject([{ title: 'Not sent: Task edit' }]);
});
