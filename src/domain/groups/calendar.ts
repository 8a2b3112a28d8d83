import { laterOf, type Day } from '../days/day';
import { dayOf, type Instant } from '../days/zone';

export type GroupCalendar = {
  timezone: string;
  /** When the zone last changed, and the group's day at that moment. */
  zoneChange: { at: Instant; day: Day } | null;
};

/** The group's day at an instant. Moving to a zone further west never takes it backwards. */
export function groupDayAt(instant: Instant, { timezone, zoneChange }: GroupCalendar): Day {
  const day = dayOf(instant, timezone);
  return zoneChange && instant >= zoneChange.at ? laterOf(day, zoneChange.day) : day;
}
