import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@platform/notifier';

import type { CoreServices } from '../core/coreServices';
import type { Runtime } from '../core/runtime';
import { type ConflictNotices, createConflictNotices } from './conflictNotices';
import { createInbox, type Inbox } from './inbox';
import { reportOutboxFailures } from './outboxFailures';
import { createPresenter, type Presenter } from './presenter';
import { createReminderScheduler, type ReminderScheduler } from './reminders';

export interface NotificationService
    extends Presenter, ConflictNotices, Pick<Inbox, 'fetchIfDue'>, Pick<ReminderScheduler, 'replaceReminders'> {
    /** permission is null until the app has come to the foreground. */
    permissionStore: StoreApi<{ permission: NotificationPermission | null }>;
    /** Shows the system's question, at most once per launch. Resolves to whether notifications are allowed. */
    requestPermission(): Promise<boolean>;
}

export function createNotificationService(core: CoreServices & { runtime: Runtime }): NotificationService {
    const { credentials, lifecycle, runtime } = core;
    const { notifier } = core.platform;
    const permissionStore = createStore<{ permission: NotificationPermission | null }>(() => ({ permission: null }));
    const presenter = createPresenter(core);
    const inbox = createInbox(core, presenter);
    const reminders = createReminderScheduler(core);
    let hasRequestedPermission = false;

    async function applyPermission(permission: NotificationPermission): Promise<void> {
        permissionStore.setState({
            permission: hasRequestedPermission && permission !== 'granted' ? 'denied' : permission,
        });
        await reminders.refreshSchedule();
    }

    const updatePeriodicTask = (): Promise<void> => notifier.setPeriodicTaskEnabled(credentials.getToken() !== null);

    notifier.definePeriodicTask(async () => {
        await runtime.restoreState();
        await lifecycle.periodicTaskStarted.emitEvent();
    });
    reportOutboxFailures(core, presenter);
    lifecycle.enteredForeground.addListener(async () => applyPermission(await notifier.getPermission()));
    lifecycle.enteredForeground.addListener(updatePeriodicTask);
    lifecycle.sessionStarted.addListener(updatePeriodicTask);
    lifecycle.sessionEnding.addListener(updatePeriodicTask);
    lifecycle.sessionEnding.addListener(() => reminders.replaceReminders([]));
    lifecycle.sessionEnding.addListener(() => notifier.dismissNotifications(() => true));
    lifecycle.membershipEnding.addListener(() =>
        notifier.dismissNotifications((data) => Boolean(data.taskId ?? data.conversationId ?? data.outboxItemId)),
    );

    return {
        permissionStore,
        ...presenter,
        ...createConflictNotices(core, presenter),
        fetchIfDue: inbox.fetchIfDue,
        replaceReminders: reminders.replaceReminders,
        async requestPermission() {
            let permission = await notifier.getPermission();
            if (permission === 'undetermined' && !hasRequestedPermission) {
                hasRequestedPermission = true;
                permission = await notifier.requestPermission();
            }
            await applyPermission(permission);
            return permission === 'granted';
        },
    };
}
