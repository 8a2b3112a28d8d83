import type { Day } from '../days/day';
import type { Chore } from './chore';
import { withEarnedPoints, type Rota } from './rota';
import { advance } from './succession';
import type { Turn } from './turn';

export type ProjectedTurn = { chore: Chore; turn: Turn };

/** The turns to come in date order, supposing that each assignee does theirs on its day. */
function* comingTurns(rota: Rota, isWanted: (chore: Chore) => boolean): Generator<ProjectedTurn> {
  const chores = [...rota.chores];
  let { members } = rota;
  for (;;) {
    const [day] = chores.flatMap((chore) => (isWanted(chore) && chore.next?.dueDay) || []).sort();
    if (!day) return;
    for (const [index, chore] of chores.entries()) {
      const turn = chore.next;
      if (turn?.dueDay !== day || !isWanted(chore)) continue;
      yield { chore, turn };
      members = members.map((member) =>
        member.userId === turn.assigneeId ? withEarnedPoints(member, day, chore.points) : member,
      );
      chores[index] = advance(
        chore,
        { ...turn, state: 'done', doneDay: day },
        { ...rota, today: day, members, chores },
      );
    }
  }
}

/** Every chore's turns up to and including `until`. */
export function projectTurns(rota: Rota, until: Day): ProjectedTurn[] {
  const projected: ProjectedTurn[] = [];
  for (const coming of comingTurns(rota, () => true)) {
    if (coming.turn.dueDay > until) break;
    projected.push(coming);
  }
  return projected;
}

/** One chore's next turns. The chore need not be saved yet. */
export function previewTurns(chore: Chore, rota: Rota, count: number): Turn[] {
  const chores = [...rota.chores.filter(({ id }) => id !== chore.id), chore];
  const turns: Turn[] = [];
  for (const { turn } of comingTurns({ ...rota, chores }, ({ id }) => id === chore.id)) {
    if (turns.push(turn) === count) break;
  }
  return turns;
}
