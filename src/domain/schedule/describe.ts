import { dayOfMonth, type Day } from '../days/day';
import { formatDate, formatDay, weekdayName } from '../days/format';
import { countOf, listOf } from '../words';
import { weekdaysOf } from './dates';
import { isOneOff, type Schedule } from './schedule';

export const INTERVAL_UNITS = { daily: 'day', everyNDays: 'day', weekly: 'week', monthly: 'month' } as const;
export const MONTH_WEEK_NAMES = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' } as const;

const ORDINAL_ENDINGS: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

function describeDayOfMonth(schedule: Schedule) {
  if (schedule.monthlyBy === 'lastDay') return 'the last day';
  if (schedule.monthlyBy === 'date') {
    const date = dayOfMonth(schedule.startDay);
    return `the ${date}${ORDINAL_ENDINGS[date] ?? 'th'}`;
  }
  const [weekday = 0] = weekdaysOf(schedule);
  return `the ${MONTH_WEEK_NAMES[schedule.monthWeek]} ${weekdayName(weekday, 'long')}`;
}

function describeWeekdays(schedule: Schedule) {
  const weekdays = weekdaysOf(schedule);
  if (weekdays.join('') === '12345') return 'weekdays';
  return listOf(weekdays.map((weekday) => weekdayName(weekday, 'short')));
}

function describeRepeat(schedule: Schedule) {
  const span = countOf(schedule.interval, INTERVAL_UNITS[schedule.rrule]);
  if (schedule.afterCompletion) return `${span} after it is done`;
  const every = `Every ${schedule.interval === 1 ? INTERVAL_UNITS[schedule.rrule] : span}`;
  if (schedule.rrule === 'weekly') return `${every} on ${describeWeekdays(schedule)}`;
  if (schedule.rrule === 'monthly') return `${every} on ${describeDayOfMonth(schedule)}`;
  return every;
}

/** The rule in words, such as "Every 2 weeks on Tue and Thu". */
export function describeSchedule(schedule: Schedule, today: Day) {
  if (isOneOff(schedule)) return `Once, on ${formatDay(schedule.startDay, today)}`;
  const repeat = describeRepeat(schedule);
  return schedule.endDay ? `${repeat}, until ${formatDate(schedule.endDay, today)}` : repeat;
}
