import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catchUp } from '@/domain/chores/catchUp';
import { turnsOf } from '@/domain/chores/chore';
import { previewTurns, projectTurns } from '@/domain/chores/projection';
import { isAvailable, pauseOn } from '@/domain/chores/rota';
import { hasPaidOn } from '@/domain/chores/target';
import { addDays, daysIn } from '@/domain/days/day';
import { between, SEEDED } from '../support/arbitraries';
import { play, story, tick } from '../support/simulation';

function afterEveryStep(check) {
  const inspect = (rota) => rota.chores.forEach((chore) => check(chore, rota));
  fc.assert(
    fc.property(story, (told) => void play(told, inspect)),
    SEEDED,
  );
}

const whenAndWho = ({ dueDay, assigneeId }) => ({ dueDay, assigneeId });

describe('after any sequence of actions', () => {
  it('a live chore has one due turn, from today on, and an archived one has none', () => {
    afterEveryStep((chore, { today }) => {
      const due = turnsOf(chore).filter((turn) => turn.state === 'due');
      expect(due).toEqual(chore.next ? [chore.next] : []);
      if (chore.archived || chore.endDay === null) expect(due).toHaveLength(chore.archived ? 0 : 1);
      expect(due.filter((turn) => turn.dueDay < today)).toEqual([]);
    });
  });

  it('every turn is later than the one before, and numbered in order', () => {
    afterEveryStep((chore) => {
      const days = turnsOf(chore).map((turn) => turn.dueDay);
      expect(days).toEqual([...new Set(days)].sort());
      expect(turnsOf(chore).map((turn) => turn.number)).toEqual(days.map((_, index) => index + 1));
    });
  });

  it('a chore has paid at most once a day, and can be ticked on its due day', () => {
    afterEveryStep((chore) => {
      const paidDays = chore.closed.flatMap((turn) => turn.doneDay ?? []);
      expect(paidDays).toEqual([...new Set(paidDays)]);
      if (!chore.next) return;
      expect(hasPaidOn(chore, chore.next.dueDay)).toBe(false);
      expect((chore.next.opensDay ?? '') <= chore.next.dueDay).toBe(true);
    });
  });

  it('no open turn falls in a pause, or on someone who is away or has left', () => {
    afterEveryStep((chore, rota) => {
      if (!chore.next) return;
      const { dueDay, assigneeId } = chore.next;
      expect(pauseOn(dueDay, chore, rota)).toBeNull();
      expect(assigneeId === null || isAvailable(assigneeId, dueDay, rota)).toBe(true);
    });
  });

  it('idle days leave the same records as daily visits', () => {
    fc.assert(
      fc.property(story, between(1, 70), (told, idleDays) => {
        const rota = play(told);
        const until = addDays(rota.today, idleDays);
        const visited = daysIn({ from: rota.today, until }).reduce((group, day) => catchUp(group, day), rota);
        expect(catchUp(rota, until)).toEqual(visited);
      }),
      SEEDED,
    );
  });

  it('the preview of a chore without fair turns is what then happens', () => {
    fc.assert(
      fc.property(story, (told) => {
        const start = play(told);
        for (const chore of start.chores.filter(({ fair }) => !fair)) {
          let rota = { ...start, chores: [chore] };
          const happened = [];
          while (happened.length < 5 && rota.chores[0].next) {
            const turn = rota.chores[0].next;
            happened.push(whenAndWho(turn));
            rota = catchUp(rota, turn.dueDay);
            rota = tick(rota, rota.chores[0], { userId: 'A', dueDay: turn.dueDay });
          }
          expect(previewTurns(chore, start, 5).map(whenAndWho)).toEqual(happened);
        }
      }),
      SEEDED,
    );
  });

  it('the next 14 days are what happens when everyone does their turn, fair ones included', () => {
    fc.assert(
      fc.property(story, (told) => {
        let rota = play(told);
        const until = addDays(rota.today, 13);
        const projected = projectTurns(rota, until).map(({ chore, turn }) => [chore.id, whenAndWho(turn)]);
        const happened = [];
        for (const day of daysIn({ from: rota.today, until })) {
          rota = catchUp(rota, day);
          for (const chore of rota.chores.filter(({ next }) => next?.dueDay === day)) {
            happened.push([chore.id, whenAndWho(chore.next)]);
            rota = tick(rota, chore, { userId: chore.next.assigneeId ?? 'a guest', dueDay: day });
          }
        }
        expect(projected).toEqual(happened);
      }),
      SEEDED,
    );
  });
});
