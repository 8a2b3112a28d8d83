import { addDays, type Day } from '../days/day';
import type { Schedule } from '../schedule/schedule';
import { CHORE_DEFAULTS, type ChoreFields } from './chore';

type Repeat = Pick<Schedule, 'rrule' | 'interval'>;

/** `room` is null for a chore that belongs to the whole home. */
export type Starter = Repeat & { name: string; room: string | null; points: number };

const DAILY: Repeat = { rrule: 'daily', interval: 1 };
const EVERY_3_DAYS: Repeat = { rrule: 'everyNDays', interval: 3 };
const WEEKLY: Repeat = { rrule: 'weekly', interval: 1 };
const FORTNIGHTLY: Repeat = { rrule: 'weekly', interval: 2 };
const MONTHLY: Repeat = { rrule: 'monthly', interval: 1 };

const inRoom = (room: string | null, chores: [name: string, points: number, Repeat][]): Starter[] =>
  chores.map(([name, points, repeat]) => ({ name, room, points, ...repeat }));

/** Points are roughly the minutes that a chore takes. */
export const STARTERS = [
  ...inRoom('Kitchen', [
    ['Wash the dishes', 15, DAILY],
    ['Wipe the worktops', 5, DAILY],
    ['Empty the kitchen bin', 5, EVERY_3_DAYS],
    ['Mop the kitchen floor', 15, WEEKLY],
    ['Clear out the fridge', 20, FORTNIGHTLY],
    ['Clean the oven', 40, MONTHLY],
  ]),
  ...inRoom('Bathroom', [
    ['Clean the toilet', 15, WEEKLY],
    ['Scrub the shower', 20, WEEKLY],
    ['Wipe the basin and mirror', 10, WEEKLY],
    ['Change the towels', 5, WEEKLY],
  ]),
  ...inRoom('Living room', [
    ['Tidy up', 10, EVERY_3_DAYS],
    ['Vacuum', 20, WEEKLY],
    ['Dust the shelves', 10, FORTNIGHTLY],
    ['Water the plants', 5, WEEKLY],
  ]),
  ...inRoom('Bedroom', [
    ['Change the sheets', 15, FORTNIGHTLY],
    ['Do the laundry', 20, WEEKLY],
  ]),
  ...inRoom(null, [
    ['Put the bins out', 10, WEEKLY],
    ['Take out the recycling', 10, WEEKLY],
    ['Do the food shop', 40, WEEKLY],
    ['Clean the windows', 30, MONTHLY],
  ]),
];

/** First due days are spread over the coming week, so that everything does not land on one day. */
export function starterSchedule(starter: Starter, today: Day): Schedule {
  const { rrule, interval } = starter;
  const spread = rrule === 'weekly' || rrule === 'monthly' ? 7 : interval;
  return { ...CHORE_DEFAULTS, rrule, interval, startDay: addDays(today, STARTERS.indexOf(starter) % spread) };
}

/** Rotates among all the members, beginning with the one at `position`. */
export function starterChore(
  starter: Starter,
  position: number,
  memberIds: string[],
  today: Day,
): ChoreFields {
  const first = position % memberIds.length;
  return {
    ...CHORE_DEFAULTS,
    ...starterSchedule(starter, today),
    name: starter.name,
    points: starter.points,
    assigneeIds: [...memberIds.slice(first), ...memberIds.slice(0, first)],
    rotate: true,
  };
}
