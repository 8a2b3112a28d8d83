import { expect, it } from 'vitest';
import { describeSchedule } from '@/domain/schedule/describe';
import { FIRST_DAY, schedule } from '../support/arbitraries';

it.each([
  ['Every day', {}],
  ['Every 3 days', { rrule: 'everyNDays', interval: 3 }],
  ['Every week on Mon', { rrule: 'weekly' }],
  ['Every 2 weeks on Tue and Thu', { rrule: 'weekly', interval: 2, weekdays: [2, 4] }],
  ['Every week on Wed, Sat and Sun', { rrule: 'weekly', weekdays: [0, 3, 6] }],
  ['Every week on weekdays', { rrule: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
  ['Every month on the 11th', { rrule: 'monthly', startDay: '2027-03-11' }],
  ['Every month on the 22nd', { rrule: 'monthly', startDay: '2027-03-22' }],
  ['Every 3 months on the last day', { rrule: 'monthly', interval: 3, monthlyBy: 'lastDay' }],
  [
    'Every month on the last Friday',
    { rrule: 'monthly', monthlyBy: 'weekday', monthWeek: -1, weekdays: [5] },
  ],
  ['6 weeks after it is done', { rrule: 'weekly', interval: 6, afterCompletion: true }],
  ['Every day, until 2 Jan 2028', { endDay: '2028-01-02' }],
  ['Once, on Mon 1 Mar', { endDay: FIRST_DAY }],
])('says "%s"', (words, fields) => {
  expect(describeSchedule(schedule(fields), FIRST_DAY)).toBe(words);
});
