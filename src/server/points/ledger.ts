import { and, eq, sql } from 'drizzle-orm';
import { param, prepared, rowOfParams } from '../db/prepared';
import { historyOf, type HistoryRow } from '../db/tables/history';
import type { GroupScope, Membership } from '../groups/scope';
import { countOnDay } from './totals';

type Entry = Omit<HistoryRow<'pointEntries'>, 'groupId' | 'userId' | 'number'>;

const insertEntry = prepared((tx) => {
  const { pointEntries } = historyOf(tx);
  return tx.db.insert(pointEntries).values(rowOfParams(pointEntries));
});

const storeTotals = prepared(({ db, tables: { memberships } }) =>
  db
    .update(memberships)
    .set({
      balance: sql`${param('balance')}`,
      entryCount: sql`${param('entryCount')}`,
      streak: sql`${param('streak')}`,
    })
    .where(and(eq(memberships.groupId, param('groupId')), eq(memberships.userId, param('userId')))),
);

/** The only way that points move: the entry and every total that follows from it change together. */
export async function appendEntry(scope: GroupScope, member: Membership, entry: Entry) {
  member.balance += entry.delta;
  member.entryCount += 1;
  if (entry.reason === 'chore' || entry.reason === 'undo') {
    member.streak = await countOnDay(scope, member, entry.day, entry.delta);
  }
  await insertEntry(scope.tx, {
    ...entry,
    groupId: member.groupId,
    userId: member.userId,
    number: member.entryCount,
  });
  await storeTotals(scope.tx, { ...member, streak: JSON.stringify(member.streak) });
}
