import { addDays, daysBetween, laterOf, type Day } from '../days/day';
import { firstScheduledDay, oneIntervalAfter, unlessEnded } from '../schedule/dates';
import { clearOfPauses } from '../schedule/pauses';
import { chooseSeat, nextInLine, reseat } from './assignment';
import { lastClosed, type Chore } from './chore';
import { pausesOf, type Rota } from './rota';
import { NOT_CLOSED, type Turn } from './turn';

/** The day from which the gap to the following turn is counted. */
function countedFrom(chore: Chore, turn: Turn): Day {
  const dayBeforePostponing = turn.postponedFrom ?? turn.dueDay;
  return chore.afterCompletion ? (turn.doneDay ?? dayBeforePostponing) : dayBeforePostponing;
}

/** The schedule's first day from `today` on that follows a turn, and on which the chore has not paid. */
export function plannedDayAfter(chore: Chore, previous: Turn | undefined, today: Day): Day | null {
  const paidDays = chore.closed.slice(-2).flatMap((turn) => turn.doneDay ?? []);
  const taken = previous ? [addDays(laterOf(previous.dueDay, ...paidDays), 1)] : [];
  const earliest = laterOf(today, ...taken);
  if (!chore.afterCompletion) return firstScheduledDay(chore, earliest);
  const startsAfresh = !previous || chore.startDay > previous.dueDay;
  const wanted = startsAfresh ? chore.startDay : oneIntervalAfter(chore, countedFrom(chore, previous));
  return unlessEnded(chore, laterOf(wanted, earliest));
}

/** When the turn after the last closed one falls and opens; null when the schedule has ended. */
function nextDays(chore: Chore, rota: Rota) {
  const previous = lastClosed(chore);
  const plannedDay = chore.archived ? null : plannedDayAfter(chore, previous, rota.today);
  if (plannedDay === null) return null;
  const dueDay = clearOfPauses(chore, plannedDay, pausesOf(chore, rota));
  const gapStart = previous && (chore.afterCompletion ? countedFrom(chore, previous) : previous.dueDay);
  const opensDay = gapStart ? addDays(dueDay, -Math.floor(daysBetween(gapStart, plannedDay) / 2)) : null;
  return { plannedDay, dueDay, opensDay, postponedFrom: null };
}

/** Gives a chore the turn that follows its last closed one. */
export function withNewTurn(chore: Chore, rota: Rota): Chore {
  const days = nextDays(chore, rota);
  if (!days) return { ...chore, next: null };
  const previous = lastClosed(chore);
  const seat = chooseSeat(chore, previous ? nextInLine(chore, previous) : null, days.dueDay, rota);
  return {
    ...chore,
    next: { number: (previous?.number ?? 0) + 1, state: 'due', ...days, ...seat, ...NOT_CLOSED },
  };
}

/** Puts the open turn where the schedule now says, with the same assignee unless they are away then. */
export function withTurnMoved(chore: Chore, rota: Rota): Chore {
  const days = nextDays(chore, rota);
  if (!chore.next || !days) return withNewTurn(chore, rota);
  return { ...chore, next: reseat(chore, { ...chore.next, ...days }, rota) };
}

/** Closes the open turn as `closedTurn` and opens its successor. */
export const advance = (chore: Chore, closedTurn: Turn, rota: Rota): Chore =>
  withNewTurn({ ...chore, closed: [...chore.closed, closedTurn] }, rota);
