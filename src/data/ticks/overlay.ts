import { catchUp } from '@/domain/chores/catchUp';
import type { Chore } from '@/domain/chores/chore';
import { completeTurn, reopenTurn } from '@/domain/chores/completion';
import { withEarnedPoints } from '@/domain/chores/rota';
import { addDays, type Day } from '@/domain/days/day';
import { groupDayAt } from '@/domain/groups/calendar';
import { withOverdue, type Household, type Member } from '@/domain/groups/household';
import { currentStreak, extendStreak, type StreakRecord } from '@/domain/points/streak';
import { orRefusal, Refusal } from '@/domain/refusal';
import { isShownBy, type QueueItem } from './items';

/** The phone has no full history to recount from, so it mends only the end of the run. */
function streakAfter({ streak, recentPoints }: Member, day: Day): StreakRecord {
  const { run, best, lastDay } = streak;
  if (lastDay !== null && day < lastDay) return streak;
  if ((recentPoints[day] ?? 0) > 0) return extendStreak(streak, day);
  return { run: run - 1, best: best === run ? best - 1 : best, lastDay: addDays(day, -1) };
}

function paid(member: Member, day: Day, points: number): Member {
  const earner = withEarnedPoints(member, day, points);
  const streak = { ...member.streak, ...streakAfter(earner, day) };
  return { ...earner, balance: member.balance + points, streak };
}

/** What an item does to its chore and to the points; null if the server has it already, or will refuse it. */
function effectOf(item: QueueItem, chore: Chore, household: Household, userId: string) {
  const done = chore.closed.find((turn) => turn.completionId === item.clientId);
  if (item.kind === 'undo') {
    if (!done?.doneDay) return null;
    return {
      chore: reopenTurn(chore, item.clientId, household),
      day: done.doneDay,
      points: -(done.points ?? 0),
    };
  }
  if (done) return null;
  const madeDay = groupDayAt(item.madeAt, household);
  const outcome = orRefusal(() => completeTurn(chore, { ...item, userId, madeDay }, household));
  return outcome instanceof Refusal
    ? null
    : { chore: outcome.chore, day: madeDay, points: outcome.turn.points };
}

function withItem(before: Household, item: QueueItem, userId: string): Household {
  const household = catchUp(before, groupDayAt(item.madeAt, before));
  const chore = household.chores.find(({ id }) => id === item.choreId);
  const effect = chore && effectOf(item, chore, household, userId);
  if (!effect) return household;
  return {
    ...household,
    chores: household.chores.map((other) => (other === chore ? withOverdue(effect.chore) : other)),
    members: household.members.map((member) =>
      member.userId === userId ? paid(member, effect.day, effect.points) : member,
    ),
  };
}

/** The server's reply as it will be once it has this member's items, moved on to `today`. */
export function overlayTicks(reply: Household, items: QueueItem[], userId: string, today: Day): Household {
  const ticked = items
    .filter((item) => item.groupId === reply.id && !isShownBy(item, reply))
    .reduce((household, item) => withItem(household, item, userId), reply);
  const household = catchUp(ticked, today);
  if (household === reply) return reply;
  return {
    ...household,
    chores: household.chores.map(withOverdue),
    members: household.members.map((member) => ({
      ...member,
      streak: { ...member.streak, current: currentStreak(member.streak, household.today) },
    })),
  };
}
