import type { Task } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import type { Notice } from '../core/notices';
import type { NotificationService } from '../notifications/notificationService';
import type { EditChange, TaskChange } from './taskChange';
import { joinTypedText, STATUS_LABELS } from './taskTexts';

/** Tells the user that one of their changes collided with someone else's. */
export interface ConflictNotices {
    reportOverwrite(task: Task): void;
    /** task is the server's current version. */
    reportRejection(change: TaskChange, task: Task): void;
}

type Dependencies = Pick<CoreServices, 'platform'> & { notifications: NotificationService };

export function createConflictNotices({ notifications, platform: { device } }: Dependencies): ConflictNotices {
    function showConflict(task: Task, text: string, action?: Notice['action']): void {
        const title = `Someone else changed “${task.title}”`;
        void notifications.alertUser({ kind: 'info', title, text, action }, { taskId: task.id });
    }

    function createCopyAction({ changedFields }: EditChange): Notice['action'] {
        const text = joinTypedText(changedFields);
        return text ? { label: 'Copy mine', onPress: () => void device.copyText(text) } : undefined;
    }

    return {
        reportOverwrite: (task) => showConflict(task, 'Your edit was later, so it was saved.'),
        reportRejection(change, task) {
            if (change.type === 'edit') {
                showConflict(task, 'Their change was later, so your edit was not saved.', createCopyAction(change));
            } else {
                const status = STATUS_LABELS[task.status].toLowerCase();
                showConflict(task, `It is already ${status}, so your status change was not saved.`);
            }
        },
    };
}
