import type { TaskStatus } from '@api/schema';
import { joinLines } from '@util/text';

import type { ItemDescription } from '../outbox/command';
import type { TaskChange, TaskFields } from './taskChange';

export const STATUS_LABELS: Record<TaskStatus, string> = {
    open: 'Open',
    inProgress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
};

/** Returns what the user typed in the editor, or undefined if fields holds no text. */
export function joinTypedText({ title, notes }: Partial<TaskFields>): string | undefined {
    return joinLines(title, notes);
}

export function describeChange(change: TaskChange): ItemDescription {
    const quotedTitle = `“${change.task.title}”`;
    switch (change.type) {
        case 'create':
            return { title: 'New task', text: joinTypedText(change.task) };
        case 'edit':
            return { title: `Edit to ${quotedTitle}`, text: joinTypedText(change.changedFields) };
        case 'event':
            return change.event.kind === 'comment'
                ? { title: `Comment on ${quotedTitle}`, text: change.event.value }
                : { title: `${quotedTitle} set to ${STATUS_LABELS[change.event.value as TaskStatus]}` };
    }
}
