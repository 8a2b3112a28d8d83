import { calendarDay, daysBetween, type Day } from './day';

/** "Mon 1 Mar", with the year when `today` is given and lies in another one. */
export const formatDay = (day: Day, today: Day = day) =>
  `${calendarDay(day).format('ddd')} ${formatDate(day, today)}`;

/** "1 Mar", with the year when `today` is given and lies in another one. */
export const formatDate = (day: Day, today: Day = day) =>
  calendarDay(day).format(day.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');

const NEARBY_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today", "tomorrow", "yesterday" or "Mon 1 Mar", for use inside a sentence. */
export const formatRelativeDay = (day: Day, today: Day) =>
  NEARBY_DAYS[daysBetween(today, day)] ?? formatDay(day, today);

const aSunday = calendarDay('2023-01-01');
export const weekdayName = (weekday: number, length: 'short' | 'long') =>
  aSunday.day(weekday).format(length === 'short' ? 'ddd' : 'dddd');
