import type { CoreServices } from '../core/coreServices';
import type { NotificationService } from '../notifications/notificationService';
import type { LocalTaskStore } from './localTaskStore';
import { isUnfinishedTaskOf } from './taskRules';

type Dependencies = Pick<CoreServices, 'lifecycle' | 'profile' | 'sync'> & { notifications: NotificationService };

/** Keeps one reminder scheduled for each of the user's unfinished tasks that has a due time. */
export function registerDueReminders(
    { lifecycle, notifications, profile, sync }: Dependencies,
    store: LocalTaskStore,
): void {
    async function updateReminders(): Promise<void> {
        const userId = profile.getUserId();
        const reminders = Object.values(store.getState().tasksById)
            .filter((task) => isUnfinishedTaskOf(task, userId))
            .flatMap(({ id, title, dueAt }) =>
                dueAt
                    ? { id, title, body: 'This task is due now', data: { taskId: id }, dueAtMs: Date.parse(dueAt) }
                    : [],
            );
        await notifications.replaceReminders(reminders);
    }

    // While the state is being restored the store is incomplete, which would cancel valid reminders.
    lifecycle.restored.addListener(() => void store.subscribe(updateReminders));
    // This covers a start after which no task changes.
    sync.addFetcher('tasks', updateReminders);
}
