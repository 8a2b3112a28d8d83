import { z } from 'zod';
import { addDays, type Day } from '../days/day';

/** `run` is the length of the run of days that ends on `lastDay`, however long ago that is. */
export const streakRecordSchema = z.object({
  run: z.number(),
  best: z.number(),
  lastDay: z.string().nullable(),
});
export type StreakRecord = z.infer<typeof streakRecordSchema>;

export const NO_STREAK: StreakRecord = { run: 0, best: 0, lastDay: null };

/** Adds a day with a completion. It must not be before `lastDay`; for one that is, recount. */
export function extendStreak(record: StreakRecord, day: Day): StreakRecord {
  if (day === record.lastDay) return record;
  const run = record.lastDay === addDays(day, -1) ? record.run + 1 : 1;
  return { run, best: Math.max(run, record.best), lastDay: day };
}

export const recountStreak = (activeDays: Day[]) => [...activeDays].sort().reduce(extendStreak, NO_STREAK);

/** A streak holds all through the day after its last completion. */
export const currentStreak = ({ run, lastDay }: StreakRecord, today: Day) =>
  lastDay !== null && lastDay >= addDays(today, -1) ? run : 0;
