import { overdueTurn, type Chore } from '@/domain/chores/chore';
import { pauseOn } from '@/domain/chores/rota';
import { turnToClose } from '@/domain/chores/target';
import { coveredFor, timingOf, type Turn } from '@/domain/chores/turn';
import { isWithin } from '@/domain/days/day';
import { formatRelativeDay } from '@/domain/days/format';
import { personIn, type Household } from '@/domain/groups/household';
import { capitalised, countOf } from '@/domain/words';

const COMING_UP_ROWS = 4;

export type TodayRow = {
  chore: Chore;
  turn: Turn;
  state: 'due' | 'overdue' | 'done';
  detail: string;
  points: number;
};

function doneDetail(turn: Turn, household: Household, userId: string) {
  const nameOf = (id: string) => (id === userId ? 'you' : personIn(household, id).displayName);
  const timing = timingOf(turn);
  const doer = turn.completedBy && `by ${nameOf(turn.completedBy)}`;
  const verb = coveredFor(turn) ? 'Covered' : 'Done';
  return [verb, timing !== 'onTime' && timing, doer].filter(Boolean).join(' ');
}

function rowOf(chore: Chore, household: Household, userId: string): TodayRow | null {
  const { today, rooms } = household;
  const done = chore.closed.find((turn) => turn.doneDay === today);
  if (done) {
    const detail = doneDetail(done, household, userId);
    return { chore, turn: done, state: 'done', detail, points: done.points ?? chore.points };
  }
  const turn = turnToClose(chore, today);
  if (!turn || turn.dueDay > today || pauseOn(today, chore, household)) return null;
  const open = { chore, turn, points: chore.points };
  const missed = overdueTurn(chore);
  if (missed) {
    const day = formatRelativeDay(missed.dueDay, today);
    return {
      ...open,
      state: 'overdue',
      detail: missed === turn ? `Overdue since ${day}` : `Missed ${day}, due today`,
    };
  }
  return { ...open, state: 'due', detail: rooms.find(({ id }) => id === chore.roomId)?.name ?? 'Due today' };
}

/** Ticking changes neither of these keys, so a ticked row stays where it is. */
const byDayThenName = (a: Pick<TodayRow, 'chore' | 'turn'>, b: Pick<TodayRow, 'chore' | 'turn'>) =>
  a.turn.dueDay.localeCompare(b.turn.dueDay) || a.chore.name.localeCompare(b.chore.name);

const countDone = (rows: TodayRow[]) => rows.filter(({ state }) => state === 'done').length;

function groupsOf(rows: TodayRow[], { members }: Household, userId: string) {
  const others = members.filter((member) => member.userId !== userId);
  const ownerOf = ({ turn }: TodayRow) =>
    members.find((member) => member.userId === turn.assigneeId)?.userId ?? null;
  return [
    { id: userId, label: 'Mine' },
    { id: null, label: 'Anyone' },
    ...others.map((member) => ({ id: member.userId, label: member.displayName })),
  ].flatMap((group) => {
    const own = rows.filter((row) => ownerOf(row) === group.id);
    return own.length > 0 ? { ...group, rows: own, note: `${countDone(own)} of ${own.length}` } : [];
  });
}

function comingUp(household: Household, userId: string) {
  const { chores, today } = household;
  return chores
    .flatMap((chore) => (chore.next && chore.next.dueDay > today ? { chore, turn: chore.next } : []))
    .sort(byDayThenName)
    .slice(0, COMING_UP_ROWS)
    .map(({ chore, turn: { assigneeId, dueDay } }) => {
      const person = assigneeId === null ? null : personIn(household, assigneeId);
      const who = assigneeId === userId ? 'You' : (person?.displayName ?? 'Anyone');
      return { chore, person, detail: `${capitalised(formatRelativeDay(dueDay, today))} · ${who}` };
    });
}

function progressOf(rows: TodayRow[]) {
  const done = countDone(rows);
  const left = rows.length - done;
  const summary = left === 0 ? 'All done for today' : `${countOf(left, 'chore')} to go`;
  return rows.length > 0
    ? { summary, count: `${done} of ${rows.length} done`, share: done / rows.length }
    : null;
}

export function todayModel(household: Household, userId: string) {
  const { chores, pause, today } = household;
  const rows = chores.flatMap((chore) => rowOf(chore, household, userId) ?? []).sort(byDayThenName);
  return {
    groups: groupsOf(rows, household, userId),
    progress: progressOf(rows),
    comingUp: comingUp(household, userId),
    pausedUntil: pause && isWithin(today, pause) ? formatRelativeDay(pause.until, today) : null,
  };
}

export type TodayModel = ReturnType<typeof todayModel>;
