import { isLive } from '@/domain/chores/chore';
import { starterChore, STARTERS, starterSchedule, type Starter } from '@/domain/chores/starters';
import type { Api } from '@/domain/contract/request';
import type { Household } from '@/domain/groups/household';
import { isAdmin, type Role } from '@/domain/groups/permissions';
import { freeSpot } from '@/domain/rooms/freeSpot';
import type { RoomFields } from '@/domain/rooms/room';
import { describeSchedule } from '@/domain/schedule/describe';

const named = (name: string | null) => (other: { name: string }) =>
  other.name.toLowerCase() === name?.toLowerCase();
const roomsOf = (starters: Starter[]) => [...new Set(starters.map(({ room }) => room))];

/** The starters that the group does not have yet, by room. */
export function starterSections({ chores, today }: Household) {
  const live = chores.filter(isLive);
  const offered = STARTERS.filter(({ name }) => !live.some(named(name)));
  return roomsOf(offered).map((room) => ({
    label: room ?? 'Whole home',
    offers: offered
      .filter((starter) => starter.room === room)
      .map((starter) => ({ starter, schedule: describeSchedule(starterSchedule(starter, today), today) })),
  }));
}

type Order = {
  groupId: string;
  role: Role;
  picked: Starter[];
  /** Sending an order again with the same one adds nothing twice. */
  batchId: string;
};

export async function addStarters(api: Api, { groupId, role, picked, batchId }: Order) {
  // Read afresh, since an earlier try may have made rooms before it failed.
  const household = await api('getHousehold', { groupId });
  const rooms: (RoomFields & { id: string })[] = [...household.rooms];
  for (const name of roomsOf(picked)) {
    const spot = freeSpot(rooms);
    if (!name || !spot || !isAdmin({ role }) || rooms.some(named(name))) continue;
    const body = { name, ...spot };
    rooms.push({ ...body, ...(await api('createRoom', { groupId, body })) });
  }

  const memberIds = household.members.map(({ userId }) => userId);
  const chores = picked.map((starter, index) => ({
    ...starterChore(starter, household.chores.length + index, memberIds, household.today),
    roomId: rooms.find(named(starter.room))?.id ?? null,
    clientId: `${batchId}-${STARTERS.indexOf(starter)}`,
  }));
  return api('createChores', { groupId, body: { chores } });
}
