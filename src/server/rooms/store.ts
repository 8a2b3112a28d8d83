import { eq } from 'drizzle-orm';
import { param, prepared } from '../db/prepared';
import type { GroupScope } from '../groups/scope';

const findRooms = prepared(({ db, tables: { rooms } }) => {
  const { id, name, x, y, w, h } = rooms;
  return db
    .select({ id, name, x, y, w, h })
    .from(rooms)
    .where(eq(rooms.groupId, param('groupId')))
    .orderBy(rooms.position);
});

export const loadRooms = ({ tx, group }: GroupScope) => findRooms(tx, { groupId: group.id });
