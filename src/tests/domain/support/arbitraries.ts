import fc from 'fast-check';
import { CHORE_DEFAULTS } from '@/domain/chores/chore';
import { addDays } from '@/domain/days/day';

export const FIRST_DAY = '2027-03-01';
export const MEMBER_IDS = ['A', 'B', 'C', 'D'];

/** A fixed seed, so that a failure is the same on every machine. */
export const SEEDED = { seed: 20270301, numRuns: 300 };

export const between = (min: number, max: number) => fc.integer({ min, max });
export const dayNear = (min: number, max: number) => between(min, max).map((n) => addDays(FIRST_DAY, n));
export const sometimes = (arbitrary) => fc.oneof(fc.constant(null), arbitrary);

export const schedule = (overrides = {}) => ({
  ...CHORE_DEFAULTS,
  rrule: 'daily',
  interval: 1,
  startDay: FIRST_DAY,
  ...overrides,
});

export const scheduleParts = {
  rrule: fc.constantFrom('daily', 'weekly', 'monthly', 'everyNDays'),
  interval: between(1, 4),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  monthlyBy: fc.constantFrom('date', 'lastDay', 'weekday'),
  monthWeek: fc.constantFrom(1, 2, 3, 4, -1),
  startDay: dayNear(-40, 10),
  endDay: sometimes(dayNear(10, 200)),
  afterCompletion: fc.boolean(),
};

export const choreParts = {
  ...scheduleParts,
  points: between(1, 100),
  assigneeIds: fc.shuffledSubarray(MEMBER_IDS),
  rotate: fc.boolean(),
  fair: fc.boolean(),
};
