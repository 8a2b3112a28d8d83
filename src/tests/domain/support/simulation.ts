import fc from 'fast-check';
import { withoutMember } from '@/domain/chores/assignment';
import { catchUp } from '@/domain/chores/catchUp';
import { turnsOf } from '@/domain/chores/chore';
import { completeTurn, reopenTurn } from '@/domain/chores/completion';
import { createChore, editChore, replan, setArchived } from '@/domain/chores/editing';
import { withEarnedPoints } from '@/domain/chores/rota';
import { handOverTurn, postponeTurn, skipTurn } from '@/domain/chores/singleTurn';
import { turnToClose } from '@/domain/chores/target';
import { addDays } from '@/domain/days/day';
import { orRefusal, Refusal } from '@/domain/refusal';
import { between, choreParts, FIRST_DAY, MEMBER_IDS, schedule, sometimes } from './arbitraries';

const noonOf = (day) => `${day}T12:00:00.000Z`;
const rangeFrom = (today, span) =>
  span && { from: addDays(today, span.start), until: addDays(today, span.start + span.length) };
const replanned = (rota) => ({ ...rota, chores: rota.chores.map((chore) => replan(chore, rota)) });

const withChore = (rota, chore) => ({
  ...rota,
  chores: rota.chores.map((other) => (other.id === chore.id ? chore : other)),
});

export function tick(rota, chore, { userId, dueDay, madeDay = rota.today }) {
  const made = { clientId: `${chore.id}-${madeDay}`, userId, dueDay, madeDay, madeAt: noonOf(madeDay) };
  const paid = completeTurn(chore, made, rota);
  const members = rota.members.map((member) =>
    member.userId === userId ? withEarnedPoints(member, madeDay, paid.turn.points) : member,
  );
  return withChore({ ...rota, members }, paid.chore);
}

const tickableDay = (chore, { today }) => turnToClose(chore, today)?.dueDay ?? today;
const openDay = (chore, { today }) => chore.next?.dueDay ?? today;
const fromLatest = (items, steps) => items.at(-1 - (steps % items.length));

const ACTIONS = {
  wait: (rota, _, { days }) => catchUp(rota, addDays(rota.today, days)),
  tick: (rota, chore, { userId }) => tick(rota, chore, { userId, dueDay: tickableDay(chore, rota) }),
  syncOldTick: (rota, chore, { userId, days, steps }) => {
    const dueDay = fromLatest(turnsOf(chore), steps)?.dueDay ?? rota.today;
    const madeDay = addDays(rota.today, -days);
    return madeDay < chore.createdDay ? rota : tick(rota, chore, { userId, dueDay, madeDay });
  },
  takeBack: (rota, chore, { steps }) => {
    const done = chore.closed.filter((turn) => turn.state === 'done');
    return withChore(rota, reopenTurn(chore, fromLatest(done, steps)?.completionId ?? 'none', rota));
  },
  skip: (rota, chore) => withChore(rota, skipTurn(chore, tickableDay(chore, rota), noonOf(rota.today), rota)),
  postpone: (rota, chore, { days }) =>
    withChore(rota, postponeTurn(chore, openDay(chore, rota), addDays(openDay(chore, rota), days), rota)),
  handOver: (rota, chore, { userId }) =>
    withChore(rota, handOverTurn(chore, openDay(chore, rota), userId, 'A', rota)),
  edit: (rota, chore, { edits }) => withChore(rota, editChore(chore, edits, rota)),
  archiveOrRestore: (rota, chore) => withChore(rota, setArchived(chore, !chore.archived, rota)),
  pauseChore: (rota, chore, { span }) =>
    withChore(rota, replan({ ...chore, pause: rangeFrom(rota.today, span) }, rota)),
  pauseGroup: (rota, _, { span }) => replanned({ ...rota, pause: rangeFrom(rota.today, span) }),
  goAway: (rota, _, { userId, span }) => {
    const away = rangeFrom(rota.today, span);
    const members = rota.members.map((member) => (member.userId === userId ? { ...member, away } : member));
    return replanned({ ...rota, members });
  },
  leave: (rota, _, { userId }) =>
    userId === 'A'
      ? rota
      : replanned({
          ...rota,
          members: rota.members.filter((member) => member.userId !== userId),
          chores: rota.chores.map((chore) => withoutMember(chore, userId)),
        }),
};

const action = fc.record({
  kind: fc.constantFrom(...Object.keys(ACTIONS), 'wait', 'wait', 'tick', 'tick'),
  choreIndex: between(0, 2),
  userId: fc.constantFrom(...MEMBER_IDS),
  days: between(1, 9),
  steps: between(0, 3),
  span: sometimes(fc.record({ start: between(0, 5), length: between(0, 20) })),
  edits: fc.record(choreParts, { requiredKeys: [] }),
});

/** A few chores, and anything that a household might then do with them. */
export const story = fc.record({
  chores: fc.array(fc.record(choreParts), { minLength: 1, maxLength: 3 }),
  actions: fc.array(action, { maxLength: 40, size: 'max' }),
});

function unlessRefused(rota, change) {
  const outcome = orRefusal(change);
  return outcome instanceof Refusal ? rota : outcome;
}

/** Plays a story, showing `inspect` the group after each step. A refused step changes nothing. */
export function play({ chores, actions }, inspect = (_rota) => {}) {
  const members = MEMBER_IDS.map((userId) => ({ userId, away: null, recentPoints: {} }));
  let rota = { today: FIRST_DAY, pause: null, members, chores: [] };
  for (const [index, fields] of chores.entries()) {
    const create = () => createChore(`chore${index}`, schedule({ name: 'Chore', ...fields }), rota);
    rota = unlessRefused(rota, () => ({ ...rota, chores: [...rota.chores, create()] }));
  }
  inspect(rota);
  for (const step of rota.chores.length > 0 ? actions : []) {
    const chore = rota.chores[step.choreIndex % rota.chores.length];
    rota = unlessRefused(rota, () => ACTIONS[step.kind](rota, chore, step));
    inspect(rota);
  }
  return rota;
}
