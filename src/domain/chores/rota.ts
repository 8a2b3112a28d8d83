import { addDays, earlierOf, isWithin, laterOf, type Day, type DayRange } from '../days/day';
import type { Chore } from './chore';

/** Fair assignment weighs the points earned in this many days, today included. */
export const FAIR_LOAD_DAYS = 28;

export type RotaMember = {
  userId: string;
  away: DayRange | null;
  /** Chore points by day, for at least the last `FAIR_LOAD_DAYS`. */
  recentPoints: Record<Day, number>;
};

/** All that scheduling needs to know of a group. A household reply is one. */
export type Rota = {
  today: Day;
  pause: DayRange | null;
  members: RotaMember[];
  chores: Chore[];
};

function whenEveryoneIsAway({ members }: Rota): DayRange | null {
  const [first, ...others] = members.map((member) => member.away);
  return others.reduce(
    (shared, away) =>
      shared && away && { from: laterOf(shared.from, away.from), until: earlierOf(shared.until, away.until) },
    first ?? null,
  );
}

export const pausesOf = (chore: Pick<Chore, 'pause'>, rota: Rota): DayRange[] =>
  [chore.pause, rota.pause, whenEveryoneIsAway(rota)].filter((range) => range !== null);

export const pauseOn = (day: Day, chore: Pick<Chore, 'pause'>, rota: Rota) =>
  pausesOf(chore, rota).find((range) => isWithin(day, range)) ?? null;

export const isAvailable = (userId: string, day: Day, { members }: Rota) =>
  members.some((member) => member.userId === userId && !isWithin(day, member.away));

/** Points earned lately plus those of the open turns held on other chores. */
export function loadOf(userId: string, chore: Chore, rota: Rota) {
  const lately = { from: addDays(rota.today, 1 - FAIR_LOAD_DAYS), until: rota.today };
  const earned = rota.members.find((member) => member.userId === userId)?.recentPoints ?? {};
  let load = 0;
  for (const [day, points] of Object.entries(earned)) if (isWithin(day, lately)) load += points;
  for (const other of rota.chores)
    if (other.id !== chore.id && other.next?.assigneeId === userId) load += other.points;
  return load;
}

export const withEarnedPoints = <Member extends RotaMember>(
  member: Member,
  day: Day,
  points: number,
): Member => ({
  ...member,
  recentPoints: { ...member.recentPoints, [day]: (member.recentPoints[day] ?? 0) + points },
});
