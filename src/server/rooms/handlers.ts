import { and, eq } from 'drizzle-orm';
import type { roomRoutes } from '@/domain/contract/rooms';
import { checkLimit } from '@/domain/limits';
import { found } from '@/domain/refusal';
import { checkOnGrid } from '@/domain/rooms/room';
import type { GroupScope } from '../groups/scope';
import type { Handlers } from '../http/handlers';
import { newId } from '../ids';
import { loadRooms } from './store';

const loadRoom = async (scope: GroupScope, roomId: string) =>
  found(
    (await loadRooms(scope)).find((room) => room.id === roomId),
    'room',
  );

export const roomHandlers: Handlers<typeof roomRoutes> = {
  async createRoom(scope, { body }) {
    const { tx, group } = scope;
    checkOnGrid(body);
    checkLimit('rooms', (await loadRooms(scope)).length + 1);
    const id = newId();
    await tx.db.insert(tx.tables.rooms).values({ ...body, id, groupId: group.id, position: group.version });
    return { id };
  },

  async updateRoom(scope, { roomId, body }) {
    const { db, tables } = scope.tx;
    const room = { ...(await loadRoom(scope, roomId)), ...body };
    checkOnGrid(room);
    await db.update(tables.rooms).set(room).where(eq(tables.rooms.id, roomId));
    return {};
  },

  async deleteRoom(scope, { roomId }) {
    const {
      db,
      tables: { rooms, chores },
    } = scope.tx;
    await loadRoom(scope, roomId);
    await db
      .update(chores)
      .set({ roomId: null })
      .where(and(eq(chores.groupId, scope.group.id), eq(chores.roomId, roomId)));
    await db.delete(rooms).where(eq(rooms.id, roomId));
    return {};
  },
};
