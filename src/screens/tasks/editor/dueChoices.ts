import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

export type DueChoice = 'none' | 'inOneHour' | 'today' | 'tomorrow';

const WORKDAY_START_HOUR = 8;
const WORKDAY_END_HOUR = 17;

export function getDueDate(choice: Exclude<DueChoice, 'none'>, nowMs: number): Date {
    const inOneHour = startOfMinute(addHours(nowMs, 1));
    const workdayEnd = setHours(startOfDay(nowMs), WORKDAY_END_HOUR);
    return {
        inOneHour,
        today: inOneHour <= workdayEnd ? workdayEnd : startOfMinute(endOfDay(nowMs)),
        tomorrow: setHours(addDays(startOfDay(nowMs), 1), WORKDAY_START_HOUR),
    }[choice];
}

/** Returns the choice that names the day of dueAt, if there is one. */
export function findDayChoice(dueAt: string | null, nowMs: number): DueChoice | undefined {
    if (dueAt === null) return 'none';
    return (['today', 'tomorrow'] as const)[differenceInCalendarDays(dueAt, nowMs)];
}
