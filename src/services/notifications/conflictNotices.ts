import type { NotificationData } from '@platform/notifier';

import type { CoreServices } from '../core/coreServices';
import type { Notice } from '../core/notices';
import type { Presenter } from './presenter';

interface ConflictSubject {
    /** The title or name of the record. */
    name: string;
    /** What a tap on the notification opens. */
    data?: NotificationData;
}

/** Tells the user that one of their changes conflicted with another user's. No function rejects. */
export interface ConflictNotices {
    reportOverwrite(subject: ConflictSubject): Promise<void>;
    /** Offers to copy typedText, which exists nowhere else once the edit has left the outbox. */
    reportRejectedEdit(subject: ConflictSubject, typedText: string | undefined): Promise<void>;
    reportRejectedStatus(subject: ConflictSubject, currentStatusLabel: string): Promise<void>;
}

export function createConflictNotices({ platform }: CoreServices, presenter: Presenter): ConflictNotices {
    function showConflict({ name, data }: ConflictSubject, text: string, action?: Notice['action']): Promise<void> {
        return presenter.alertUser({ kind: 'info', title: `Someone else changed “${name}”`, text, action }, data);
    }

    return {
        reportOverwrite: (subject) => showConflict(subject, 'Your edit was later, so it was saved.'),
        reportRejectedEdit: (subject, typedText) =>
            showConflict(
                subject,
                'Their change was later, so your edit was not saved.',
                typedText ? { label: 'Copy mine', onPress: () => void platform.device.copyText(typedText) } : undefined,
            ),
        reportRejectedStatus: (subject, currentStatusLabel) =>
            showConflict(subject, `It is already ${currentStatusLabel}, so your status change was not saved.`),
    };
}
