import fc from 'fast-check';
import rrule from 'rrule';
import { describe, expect, it } from 'vitest';
import { addDays, dayOfMonth, weekdayOf } from '@/domain/days/day';
import { firstScheduledDay, lastScheduledDayBefore } from '@/domain/schedule/dates';
import { dayNear, schedule, scheduleParts, SEEDED, sometimes } from '../support/arbitraries';

const { RRule } = rrule;
const RFC_WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

function rfcRepeat({ rrule: unit, weekdays, startDay, monthlyBy, monthWeek }) {
  const chosen = weekdays.length > 0 ? weekdays : [weekdayOf(startDay)];
  const byweekday = chosen.map((weekday) => RFC_WEEKDAYS[weekday]);
  if (unit === 'weekly') return { freq: RRule.WEEKLY, byweekday };
  if (unit !== 'monthly') return { freq: RRule.DAILY };
  if (monthlyBy === 'lastDay') return { freq: RRule.MONTHLY, bymonthday: -1 };
  if (monthlyBy === 'weekday') return { freq: RRule.MONTHLY, byweekday: byweekday[0].nth(monthWeek) };
  // RFC 5545 drops a date that a month lacks, so ask for the last that exists up to ours.
  const date = dayOfMonth(startDay);
  return { freq: RRule.MONTHLY, bymonthday: [28, 29, 30, date].filter((day) => day <= date), bysetpos: -1 };
}

const rfcRule = (ours) =>
  new RRule({
    ...rfcRepeat(ours),
    interval: ours.interval,
    wkst: RRule.MO,
    dtstart: new Date(ours.startDay),
    until: ours.endDay && new Date(ours.endDay),
  });

const asDay = (date) => date?.toISOString().slice(0, 10) ?? null;

const anySchedule = fc
  .record({
    ...scheduleParts,
    startDay: dayNear(-60, 400),
    endDay: sometimes(dayNear(400, 900)),
    afterCompletion: fc.constant(false),
  })
  .map((ours) => (ours.rrule === 'monthly' ? { ...ours, weekdays: ours.weekdays.slice(-1) } : ours));

function firstDays(ours, count) {
  const days = [firstScheduledDay(ours, ours.startDay)];
  while (days.length < count) days.push(firstScheduledDay(ours, addDays(days.at(-1), 1)));
  return days;
}

describe('scheduled days', () => {
  it('agree with the rrule package, looking forwards and backwards from any day', () => {
    fc.assert(
      fc.property(anySchedule, dayNear(-100, 1000), (ours, day) => {
        const theirs = rfcRule(ours);
        expect(firstScheduledDay(ours, day)).toBe(asDay(theirs.after(new Date(day), true)));
        expect(lastScheduledDayBefore(ours, day)).toBe(asDay(theirs.before(new Date(day))));
      }),
      { ...SEEDED, numRuns: 2000 },
    );
  });

  it.each([
    [{ rrule: 'everyNDays', interval: 3 }, ['2027-03-01', '2027-03-04', '2027-03-07']],
    [{ rrule: 'weekly', interval: 2, weekdays: [0], startDay: '2027-03-03' }, ['2027-03-07', '2027-03-21']],
    [{ rrule: 'monthly', startDay: '2027-01-31' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
    [{ rrule: 'monthly', startDay: '2028-01-30' }, ['2028-01-30', '2028-02-29', '2028-03-30']],
    [{ rrule: 'monthly', monthlyBy: 'weekday', monthWeek: -1, weekdays: [5] }, ['2027-03-26', '2027-04-30']],
    [{ endDay: '2027-03-01' }, ['2027-03-01', null]],
  ])('of %j are %j', (fields, days) => {
    expect(firstDays(schedule(fields), days.length)).toEqual(days);
  });
});
