import { desc, eq, ne, sql } from 'drizzle-orm';
import type { GroupScope } from '../groups/scope';
import { badCursor, ROWS_TO_FETCH, toPage } from '../history/paging';
import { describeWindow, visibleHistory } from '../history/visible';

function readCursor(cursor: string) {
  const [, version, id] = /^(\d{1,9})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!id) throw badCursor();
  return sql`(${Number(version)}, ${id})`;
}

export async function readDecidedRedemptions(scope: GroupScope, cursor?: string) {
  const { db, tables } = scope.tx;
  const { decided } = visibleHistory(scope);
  const { id, rewardId, userId, cost, state, at, day, decidedBy, groupVersion } = decided;
  const rows = await db
    .select({
      id,
      rewardId,
      userId,
      cost,
      state,
      at,
      day,
      decidedBy,
      groupVersion,
      title: tables.rewards.title,
    })
    .from(decided)
    .innerJoin(tables.rewards, eq(tables.rewards.id, rewardId))
    .where(cursor === undefined ? undefined : sql`(${groupVersion}, ${id}) < ${readCursor(cursor)}`)
    .orderBy(desc(groupVersion), desc(id))
    .limit(ROWS_TO_FETCH);
  const { items, nextCursor } = toPage(rows, (row) => `${row.groupVersion}.${row.id}`);
  return {
    items: items.map(({ groupVersion: _, ...redemption }) => redemption),
    nextCursor,
    ...(await describeWindow(scope, ({ redemptions }) => [redemptions, ne(redemptions.state, 'pending')])),
  };
}
