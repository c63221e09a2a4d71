import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { ChatContact, Person } from '@api/schema';
import type { Chat } from '@services/chat/chatTarget';
import { formatDay, formatTime } from '@util/time';

export const RELATION_LABELS: Record<ChatContact['relation'], string> = {
    admin: 'Admin',
    member: 'Member',
    friend: 'Service provider',
};

/** Returns undefined for a former member. */
export function findSender({ conversation }: Chat, senderId: string): Person | undefined {
    return conversation?.participants.find(({ userId }) => userId === senderId);
}

/** Formats the time of a chat's last message: "14:31", "Yesterday", "Friday" or a date. */
export function formatActivityTime(timestamp: string, nowMs: number): string {
    const ageDays = differenceInCalendarDays(nowMs, timestamp);
    if (ageDays <= 0) return formatTime(timestamp);
    return ageDays > 1 && ageDays < daysInWeek ? format(timestamp, 'EEEE') : formatDay(timestamp, nowMs);
}
