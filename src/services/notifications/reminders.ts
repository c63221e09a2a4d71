import isEqual from 'fast-deep-equal';

import { coalesceCalls } from '@util/coalesceCalls';

import type { CoreServices } from '../core/coreServices';
import { createSystemNotification, type LocalNotification } from './localNotification';

export interface Reminder extends LocalNotification {
    /** A time of the server's clock. */
    dueAtMs: number;
}

/** Keeps the system's scheduled notifications equal to a set of reminders. Neither function rejects. */
export interface ReminderScheduler {
    /** Takes every reminder that applies, also past ones. Only differences reach the system. */
    replaceReminders(reminders: Reminder[]): Promise<void>;
    /** Applies the latest set again, after time has passed or the permission has changed. */
    refreshSchedule(): Promise<void>;
}

/** iOS keeps only 64 scheduled notifications. */
const MAX_SCHEDULED_COUNT = 50;

type Dependencies = Pick<CoreServices, 'platform' | 'cache' | 'clock'>;

export function createReminderScheduler({ platform: { notifier }, cache, clock }: Dependencies): ReminderScheduler {
    const store = cache.createStore<{ scheduledReminders: Reminder[] }>(
        'reminders',
        { scheduledReminders: [] },
        { scope: 'account' },
    );
    let requestedReminders: Reminder[] | null = null;

    async function applySchedule(reminders: Reminder[]): Promise<void> {
        const nowMs = clock.getNowMs();
        const scheduledIds = await notifier.listScheduledIds();
        const isScheduled = (reminder: Reminder): boolean =>
            scheduledIds.includes(reminder.id) &&
            store.getState().scheduledReminders.some((other) => isEqual(other, reminder));
        const nearestReminders = reminders
            // Android's alarms are inexact, so a past reminder that is still scheduled is about to be shown.
            .filter((reminder) => reminder.dueAtMs > nowMs || isScheduled(reminder))
            .sort((left, right) => left.dueAtMs - right.dueAtMs)
            .slice(0, MAX_SCHEDULED_COUNT);
        const scheduledReminders = (await notifier.getPermission()) === 'granted' ? nearestReminders : [];

        for (const id of scheduledIds) {
            if (!scheduledReminders.some((reminder) => reminder.id === id))
                await notifier.cancelScheduledNotification(id);
        }
        for (const reminder of scheduledReminders.filter((reminder) => !isScheduled(reminder))) {
            await notifier.scheduleNotification(
                createSystemNotification(reminder),
                reminder.dueAtMs - clock.getOffsetMs(),
            );
        }
        if (!isEqual(scheduledReminders, store.getState().scheduledReminders)) store.setState({ scheduledReminders });
    }

    const refreshSchedule = coalesceCalls(async () => {
        if (!requestedReminders) return;
        await applySchedule(requestedReminders).catch((error: unknown) =>
            console.warn('Reminders were not scheduled', error),
        );
    });

    return {
        refreshSchedule,
        replaceReminders(reminders) {
            requestedReminders = reminders;
            return refreshSchedule();
        },
    };
}
