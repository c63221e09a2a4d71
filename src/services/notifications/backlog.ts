import type { Notification } from '@api/schema';

const MAX_UNCOLLAPSED_COUNT = 10;

/**
 * Reduces a long backlog to the newest notification of each conversation and task, because Android drops an app's
 * notifications above about 50. notifications must be oldest first.
 */
export function collapseBacklog(notifications: Notification[]): Notification[] {
    if (notifications.length <= MAX_UNCOLLAPSED_COUNT) return notifications;
    const getSubjectId = ({ id, data }: Notification): string => data.conversationId ?? data.taskId ?? id;
    const newestBySubjectId = new Map(notifications.map((notification) => [getSubjectId(notification), notification]));
    return [...newestBySubjectId.values()].sort((left, right) => left.seq - right.seq);
}
