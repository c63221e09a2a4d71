import { readResponse } from '@api/httpClient';
import { createTask } from '@dev/tasks';
import { createTeam } from '@test/support/accounts';
import {
    killApp,
    type Phone,
    reconnectPhone,
    restartApp,
    startPhone,
    waitForSynchronization,
} from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

type Team = Awaited<ReturnType<typeof createTeam>>;

/** Assigns a task to Tom, and resolves to its id once the notification is in his inbox. */
async function assignTask({ anna, tom, farm }: Team) {
    const { id } = await createTask(anna, farm.id, tom);
    await waitUntil(async () => {
        const { items } = await readResponse(tom.api.GET('/notifications'));
        expect(items[0]?.data.taskId).toBe(id);
    });
    return id;
}

function getNotifiedTaskIds(phone: Phone) {
    return phone.platform.notifier.state.shownNotifications.map(({ data }) => data.taskId);
}

afterEach(() => jest.restoreAllMocks());

test('a notification arrives over the socket', async () => {
    const team = await createTeam();
    const phone = await startPhone(team.tom);

    const taskId = await assignTask(team);

    await waitUntil(() => expect(getNotifiedTaskIds(phone)).toEqual([taskId]));
});

test('a notification is not shown again after a resynchronization or a restart', async () => {
    const team = await createTeam();
    const phone = await startPhone(team.tom);
    const taskId = await assignTask(team);
    await waitForSynchronization(phone);

    await waitForSynchronization(await restartApp(phone));

    expect(getNotifiedTaskIds(phone)).toEqual([taskId]);
});

test('notifications missed offline are shown in order on reconnection', async () => {
    const team = await createTeam();
    const phone = await startPhone(team.tom);
    phone.platform.network.setOnline(false);
    const taskIds = [await assignTask(team), await assignTask(team)];

    await reconnectPhone(phone);

    expect(getNotifiedTaskIds(phone)).toEqual(taskIds);
});

test('notifications from before the sign-in are not shown', async () => {
    const team = await createTeam();
    await assignTask(team);

    const phone = await startPhone(team.tom);

    expect(getNotifiedTaskIds(phone)).toEqual([]);
});

test('the periodic background task shows notifications without the app being opened', async () => {
    const team = await createTeam();
    const phone = await killApp(await startPhone(team.tom));
    const taskId = await assignTask(team);

    await phone.platform.notifier.runPeriodicTask();

    expect(getNotifiedTaskIds(phone)).toEqual([taskId]);
});

test('fetchIfDue fetches at most every 30 s', async () => {
    const team = await createTeam();
    const phone = await killApp(await startPhone(team.tom));
    await phone.runtime.restoreState();
    const startMs = Date.now();
    const getNowMs = jest.spyOn(Date, 'now').mockReturnValue(startMs);
    await phone.notifications.fetchIfDue();
    const taskId = await assignTask(team);
    getNowMs.mockReturnValue(startMs + 29_999);
    await phone.notifications.fetchIfDue();
    expect(getNotifiedTaskIds(phone)).toEqual([]);

    getNowMs.mockReturnValue(startMs + 30_000);
    await phone.notifications.fetchIfDue();

    expect(getNotifiedTaskIds(phone)).toEqual([taskId]);
});

test('sign-out dismisses notifications, cancels reminders and stops the periodic task', async () => {
    const phone = await startPhone((await createTeam()).tom);
    const notification = { id: 'oil', title: 'Task due', body: 'Change tractor oil' };
    await phone.notifications.showNotification(notification);
    await phone.notifications.replaceReminders([{ ...notification, dueAtMs: Date.now() + 3_600_000 }]);
    expect(phone.platform.notifier.state.isPeriodicTaskEnabled).toBe(true);

    await phone.session.signOut();

    expect(phone.platform.notifier.state).toMatchObject({
        shownNotifications: [],
        reminders: [],
        isPeriodicTaskEnabled: false,
    });
});
