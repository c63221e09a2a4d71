import type { NotificationChannel, NotificationData, SystemNotification } from '@platform/notifier';

export interface LocalNotification {
    /** A notification replaces an earlier one with the same id. */
    id: string;
    title: string;
    body: string;
    /** What a tap opens: taskId, conversationId, friendshipId or outboxItemId. */
    data?: NotificationData;
}

function selectChannel(data: NotificationData): NotificationChannel {
    if (data.conversationId) return 'messages';
    return data.taskId ? 'tasks' : 'general';
}

export function createSystemNotification({ id, title, body, data = {} }: LocalNotification): SystemNotification {
    return { id, title, body, data, channel: selectChannel(data) };
}
