import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  or,
  sql,
  desc,
  type SQL,
} from 'drizzle-orm';
import { choreSchema, isLive, turnsOf, type Chore } from '@/domain/chores/chore';
import { historyDayOf, turnSchema, type Turn } from '@/domain/chores/turn';
import { addDays } from '@/domain/days/day';
import { found } from '@/domain/refusal';
import type { Tx } from '../db/database';
import { offered, param, paramsOfRows, prepared, rowOfParams, rowsOfParams } from '../db/prepared';
import { historyOf } from '../db/tables/history';
import type { GroupScope } from '../groups/scope';

/** The open turn and the two before it, which is all that the rules need for today. */
export const RECENT_TURNS = 3;

const CHORE_COLUMNS = choreSchema.keyof().exclude(['closed', 'next']).options;
const TURN_COLUMNS = turnSchema.keyof().options;

export const pick = <T, Key extends keyof T>(source: T, keys: Key[]) =>
  Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<T, Key>;

/** Prepares the loading of some of a group's chores, each with its latest turns. */
function choreLoader(which: (chores: Tx['tables']['chores']) => SQL | undefined) {
  const matching = ({ tables: { chores } }: Tx) => and(eq(chores.groupId, param('groupId')), which(chores));
  const findChores = prepared((tx) =>
    tx.db
      .select(pick(getTableColumns(tx.tables.chores), CHORE_COLUMNS))
      .from(tx.tables.chores)
      .where(matching(tx))
      .orderBy(tx.tables.chores.position),
  );
  const findTurns = prepared((tx) => {
    const [{ chores }, { turns }] = [tx.tables, historyOf(tx)];
    const isRecent = gt(turns.number, sql`${chores.lastTurn} - ${param('turnCount')}`);
    return tx.db
      .select({ choreId: turns.choreId, ...pick(getTableColumns(turns), TURN_COLUMNS) })
      .from(chores)
      .innerJoin(turns, and(eq(turns.choreId, chores.id), isRecent))
      .where(matching(tx))
      .orderBy(chores.position, turns.number);
  });
  return async ({ tx, group }: GroupScope, values: object, turnCount = RECENT_TURNS): Promise<Chore[]> => {
    const params = { ...values, groupId: group.id, turnCount };
    const chores = new Map<string, Chore>();
    for (const row of await findChores(tx, params)) chores.set(row.id, { ...row, closed: [], next: null });
    for (const { choreId, ...turn } of await findTurns(tx, params)) {
      const chore = found(chores.get(choreId), 'chore');
      if (turn.state === 'due') chore.next = turn;
      else chore.closed.push(turn);
    }
    return [...chores.values()];
  };
}

const loadById = choreLoader((chores) => eq(chores.id, param('choreId')));
const loadEndedSince = choreLoader((chores) =>
  or(isNull(chores.endedDay), gte(chores.endedDay, param('day'))),
);
const loadEndedBetween = choreLoader((chores) =>
  and(isNotNull(chores.endedDay), gte(chores.position, param('from')), lt(chores.position, param('before'))),
);

export const findChore = async (scope: GroupScope, choreId: string, turnCount?: number) =>
  (await loadById(scope, { choreId }, turnCount))[0];

export const loadChore = async (scope: GroupScope, choreId: string, turnCount?: number) =>
  found(await findChore(scope, choreId, turnCount), 'chore');

/** Those with something left to do, and those that ended lately, whose last tick may still be undone. */
export const loadCurrentChores = (scope: GroupScope) =>
  loadEndedSince(scope, { day: addDays(scope.today, -1) });

export const loadAllChores = (scope: GroupScope) => loadEndedSince(scope, { day: '' });

/** Archived and finished chores below a position, newest first. */
export async function loadPastChores(scope: GroupScope, before: number, count: number) {
  const { chores } = scope.tx.tables;
  const positions = await scope.tx.db
    .select({ position: chores.position })
    .from(chores)
    .where(and(eq(chores.groupId, scope.group.id), isNotNull(chores.endedDay), lt(chores.position, before)))
    .orderBy(desc(chores.position))
    .limit(count + 1);
  const nextPosition = positions.length > count ? (positions[count - 1]?.position ?? null) : null;
  return {
    items: (await loadEndedBetween(scope, { from: nextPosition ?? 0, before })).reverse(),
    nextPosition,
  };
}

const upsertChore = prepared(({ db, tables: { chores } }) =>
  db
    .insert(chores)
    .values(rowOfParams(chores))
    .onConflictDoUpdate({
      target: chores.id,
      set: offered([...CHORE_COLUMNS.filter((column) => column !== 'id'), 'lastTurn', 'endedDay']),
    }),
);

const turnUpserter = (count: number) =>
  prepared((tx) => {
    const { turns } = historyOf(tx);
    return tx.db
      .insert(turns)
      .values(rowsOfParams(turns, count))
      .onConflictDoUpdate({
        target: [turns.choreId, turns.number],
        set: offered([...TURN_COLUMNS.filter((column) => column !== 'number'), 'day']),
      });
  });

/** A long absence leaves thousands of misses, too many to send to PostgreSQL one by one. */
const TURNS_PER_BATCH = 20;
const [upsertTurn, upsertTurnBatch] = [turnUpserter(1), turnUpserter(TURNS_PER_BATCH)];

const deleteTurnsAfter = prepared((tx) => {
  const { turns } = historyOf(tx);
  return tx.db
    .delete(turns)
    .where(and(eq(turns.choreId, param('choreId')), gt(turns.number, param('lastTurn'))));
});

const lastTurnOf = (chore: Chore) => turnsOf(chore).at(-1)?.number ?? 0;

/** Writes what the rules changed. They never alter a turn in place, so a changed one is a new object. */
export async function saveChore({ tx, group, today }: GroupScope, before: Chore | null, after: Chore) {
  if (before === after) return;
  const [groupId, choreId, lastTurn] = [group.id, after.id, lastTurnOf(after)];
  const position = before
    ? 0
    : (await tx.db.$count(tx.tables.chores, eq(tx.tables.chores.groupId, groupId))) + 1;
  await upsertChore(tx, { ...after, groupId, position, lastTurn, endedDay: isLive(after) ? null : today });
  if (before && lastTurnOf(before) > lastTurn) await deleteTurnsAfter(tx, { choreId, lastTurn });
  const unchanged = new Set<Turn>(before ? turnsOf(before) : []);
  const rows = turnsOf(after)
    .filter((turn) => !unchanged.has(turn))
    .map((turn) => ({ groupId, choreId, day: historyDayOf(turn), ...turn }));
  while (rows.length >= TURNS_PER_BATCH)
    await upsertTurnBatch(tx, paramsOfRows(rows.splice(0, TURNS_PER_BATCH)));
  for (const row of rows) await upsertTurn(tx, paramsOfRows([row]));
}

export async function saveChores(scope: GroupScope, before: Chore[], after: Chore[]) {
  for (const [index, chore] of after.entries()) await saveChore(scope, before[index] ?? null, chore);
}
