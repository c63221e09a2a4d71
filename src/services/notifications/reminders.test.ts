import { createOfflineCore } from '@test/support/offlineCore';

import { createReminderScheduler } from './reminders';

const NOW_MS = Date.parse('2026-08-01T08:00:00Z');
const MINUTE_MS = 60_000;

function createScheduler() {
    const core = createOfflineCore();
    const { notifier } = core.platform;
    return { ...createReminderScheduler(core), notifier, clock: core.clock };
}

function createReminder(id: string, dueInMinutes: number) {
    return { id, title: 'Task due', body: id, dueAtMs: NOW_MS + dueInMinutes * MINUTE_MS };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

test('only the 50 nearest future reminders are scheduled', async () => {
    const { replaceReminders, notifier } = createScheduler();
    const reminders = Array.from({ length: 60 }, (_, minutes) => createReminder(`task ${minutes}`, minutes));

    await replaceReminders([...reminders].reverse());

    expect(notifier.state.reminders).toMatchObject(reminders.slice(1, 51));
});

test('a reminder that no longer applies is cancelled', async () => {
    const { replaceReminders, notifier } = createScheduler();
    await replaceReminders([createReminder('oil', 10), createReminder('gate', 20)]);

    await replaceReminders([createReminder('gate', 20)]);

    expect(await notifier.listScheduledIds()).toEqual(['gate']);
});

test('only a changed reminder is scheduled again', async () => {
    const { replaceReminders, notifier } = createScheduler();
    await replaceReminders([createReminder('oil', 10), createReminder('gate', 20)]);
    const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');

    await replaceReminders([createReminder('oil', 10), createReminder('gate', 30)]);

    expect(scheduleNotification.mock.calls).toMatchObject([[{ id: 'gate' }, NOW_MS + 30 * MINUTE_MS]]);
});

test('a due reminder that the system has not shown yet stays scheduled', async () => {
    const { replaceReminders, refreshSchedule, notifier } = createScheduler();
    await replaceReminders([createReminder('oil', 10)]);
    jest.setSystemTime(NOW_MS + 11 * MINUTE_MS);

    await refreshSchedule();

    expect(await notifier.listScheduledIds()).toEqual(['oil']);
});

test("a reminder is corrected by the offset of the phone's clock", async () => {
    const { replaceReminders, notifier, clock } = createScheduler();
    clock.recordResponse(new Response(null, { headers: { 'Server-Time': `${NOW_MS + 4 * MINUTE_MS}` } }), NOW_MS);

    await replaceReminders([createReminder('oil', 10)]);

    expect(notifier.state.reminders).toMatchObject([{ dueAtMs: NOW_MS + 6 * MINUTE_MS }]);
});
