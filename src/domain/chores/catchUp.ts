import { addDays, type Day } from '../days/day';
import type { Chore } from './chore';
import type { Rota } from './rota';
import { advance } from './succession';

function earliestDueDay(chores: Chore[], before: Day): Day | null {
  let earliest = before;
  for (const { next } of chores) if (next && next.dueDay < earliest) earliest = next.dueDay;
  return earliest === before ? null : earliest;
}

/**
 * Records every miss up to `today`. It goes midnight by midnight across all chores, because a fair turn
 * depends on the others: idle days then leave the same records as daily visits.
 */
export function catchUp<Group extends Rota>(group: Group, today: Day): Group {
  if (today <= group.today) return group;
  const chores = [...group.chores];
  for (let day = earliestDueDay(chores, today); day !== null; day = earliestDueDay(chores, today)) {
    const nextMorning: Rota = { ...group, today: addDays(day, 1), chores };
    chores.forEach((chore, index) => {
      if (chore.next?.dueDay === day)
        chores[index] = advance(chore, { ...chore.next, state: 'missed' }, nextMorning);
    });
  }
  return { ...group, today, chores };
}

/** Records one chore's misses up to the rota's day, leaving the other chores as they are. */
export function catchUpChore(chore: Chore, rota: Rota): Chore {
  let current = chore;
  while (current.next && current.next.dueDay < rota.today) {
    const nextMorning = { ...rota, today: addDays(current.next.dueDay, 1) };
    current = advance(current, { ...current.next, state: 'missed' }, nextMorning);
  }
  return current;
}
