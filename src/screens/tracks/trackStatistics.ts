import { isSameDay } from 'date-fns/isSameDay';

import type { TrackSession } from '@api/schema';
import type { Statistic } from '@components/StatisticsPanel';
import { formatDay, formatTime } from '@util/time';
import { formatDuration } from '@util/trackFormat';

/** Returns the start, end and duration. An end on a later day names that day. */
export function getTrackStatistics({ startedAt, endedAt }: TrackSession, nowMs: number): Statistic[] {
    const endLabel = endedAt && !isSameDay(startedAt, endedAt) ? `End · ${formatDay(endedAt, nowMs)}` : 'End';
    const durationMs = (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt);
    return [
        { label: 'Start', value: formatTime(startedAt) },
        { label: endLabel, value: endedAt ? formatTime(endedAt) : 'Not yet' },
        { label: 'Duration', value: formatDuration(durationMs) },
    ];
}
