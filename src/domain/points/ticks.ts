import { laterOf, type Day } from '../days/day';
import { addMs, HOUR_MS, MINUTE_MS, type Instant } from '../days/zone';
import { groupDayAt, type GroupCalendar } from '../groups/calendar';
import { Refusal } from '../refusal';

export const UNDO_MINUTES = 10;
export const OLDEST_TICK_DAYS = 14;

type Moment = { now: Instant; calendar: GroupCalendar };

/** When a tick or undo counts as made. A time in the future, or none, counts as now. */
export function timeMade(claimed: Instant | undefined, now: Instant): Instant {
  if (claimed === undefined || claimed > now) return now;
  if (claimed < addMs(now, -OLDEST_TICK_DAYS * 24 * HOUR_MS)) {
    throw new Refusal('too_old', `This is over ${OLDEST_TICK_DAYS} days old, so it no longer counts.`);
  }
  return claimed;
}

/** Dates a tick, which cannot be from before its member joined or its chore was made. */
export function dateTick(
  claimed: Instant | undefined,
  { joinedDay, createdDay }: { joinedDay: Day; createdDay: Day },
  { now, calendar }: Moment,
) {
  const madeAt = timeMade(claimed, now);
  const madeDay = groupDayAt(madeAt, calendar);
  if (madeDay < laterOf(joinedDay, createdDay)) {
    throw new Refusal('too_old', 'This is dated before you joined or before the chore was added.');
  }
  return { madeAt, madeDay };
}

export const undoDeadline = (completedAt: Instant): Instant => addMs(completedAt, UNDO_MINUTES * MINUTE_MS);

export function checkUndoInTime(completedAt: Instant, undoneAt: Instant) {
  if (undoneAt > undoDeadline(completedAt)) {
    throw new Refusal('undo_expired', `A tick can only be undone for ${UNDO_MINUTES} minutes.`);
  }
}
