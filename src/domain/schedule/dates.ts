import {
  addDays,
  addMonths,
  daysBetween,
  endOfMonth,
  laterOf,
  monthsBetween,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  WEEKDAYS_FROM_MONDAY,
  type Day,
} from '../days/day';
import type { Schedule } from './schedule';

export const weekdaysOf = ({ weekdays, startDay, afterCompletion }: Schedule) =>
  weekdays.length === 0 || afterCompletion
    ? [weekdayOf(startDay)]
    : WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));

function dayInMonth(schedule: Schedule, months: number): Day {
  const sameDate = addMonths(schedule.startDay, months);
  if (schedule.monthlyBy === 'date' || schedule.afterCompletion) return sameDate;
  if (schedule.monthlyBy === 'lastDay') return endOfMonth(sameDate);
  const weekStart =
    schedule.monthWeek === -1
      ? addDays(endOfMonth(sameDate), -6)
      : addDays(startOfMonth(sameDate), (schedule.monthWeek - 1) * 7);
  const [weekday = 0] = weekdaysOf(schedule);
  return addDays(weekStart, (weekday - weekdayOf(weekStart) + 7) % 7);
}

/** A schedule is a run of cycles, each `interval` days, weeks or months long, counted from the start day. */
function cycleOf({ rrule, startDay, interval }: Schedule, day: Day) {
  if (rrule === 'monthly') return Math.floor(monthsBetween(startDay, day) / interval);
  if (rrule === 'weekly') return Math.floor(daysBetween(startOfWeek(startDay), day) / 7 / interval);
  return Math.floor(daysBetween(startDay, day) / interval);
}

function daysOfCycle(schedule: Schedule, cycle: number): Day[] {
  const steps = cycle * schedule.interval;
  if (schedule.rrule === 'monthly') return [dayInMonth(schedule, steps)];
  if (schedule.rrule !== 'weekly') return [addDays(schedule.startDay, steps)];
  const monday = addDays(startOfWeek(schedule.startDay), steps * 7);
  return weekdaysOf(schedule).map((weekday) => addDays(monday, WEEKDAYS_FROM_MONDAY.indexOf(weekday)));
}

export const unlessEnded = ({ endDay }: Schedule, day: Day) => (endDay !== null && day > endDay ? null : day);

/** The first scheduled day on or after `from`, or null when the schedule ends before then. */
export function firstScheduledDay(schedule: Schedule, from: Day): Day | null {
  const earliest = laterOf(from, schedule.startDay);
  for (let cycle = cycleOf(schedule, earliest); ; cycle += 1) {
    const day = daysOfCycle(schedule, cycle).find((candidate) => candidate >= earliest);
    if (day) return unlessEnded(schedule, day);
  }
}

export function lastScheduledDayBefore(schedule: Schedule, limit: Day): Day | null {
  const latest = unlessEnded(schedule, addDays(limit, -1)) ?? schedule.endDay ?? limit;
  const cycle = cycleOf(schedule, latest);
  const candidates = [...daysOfCycle(schedule, cycle - 1), ...daysOfCycle(schedule, cycle)];
  return candidates.filter((day) => day >= schedule.startDay && day <= latest).at(-1) ?? null;
}

export function oneIntervalAfter({ rrule, interval }: Schedule, day: Day): Day {
  if (rrule === 'monthly') return addMonths(day, interval);
  return addDays(day, rrule === 'weekly' ? interval * 7 : interval);
}
