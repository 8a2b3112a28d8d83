import { addDays, daysBetween, isWithin, type Day, type DayRange } from '../days/day';
import { firstScheduledDay } from './dates';
import type { Schedule } from './schedule';

/** A rare chore is not put off for a whole cycle: past this wait it falls on the first day back. */
const LONGEST_WAIT_DAYS = 14;

/** Where a turn planned for `day` falls once the pauses are kept clear. */
export function clearOfPauses(schedule: Schedule, day: Day, pauses: DayRange[]): Day {
  const pause = pauses.find((range) => isWithin(day, range));
  if (!pause) return day;
  const firstDayBack = addDays(pause.until, 1);
  const scheduled = schedule.afterCompletion ? null : firstScheduledDay(schedule, firstDayBack);
  const isSoon = scheduled !== null && daysBetween(firstDayBack, scheduled) < LONGEST_WAIT_DAYS;
  return clearOfPauses(schedule, isSoon ? scheduled : firstDayBack, pauses);
}
