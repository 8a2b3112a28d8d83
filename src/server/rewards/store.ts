import { eq } from 'drizzle-orm';
import { found } from '@/domain/refusal';
import { param, prepared } from '../db/prepared';
import type { GroupScope } from '../groups/scope';

const findRewards = prepared(({ db, tables: { rewards } }) => {
  const { id, title, cost, active } = rewards;
  return db
    .select({ id, title, cost, active })
    .from(rewards)
    .where(eq(rewards.groupId, param('groupId')))
    .orderBy(cost, id);
});

export const loadRewards = ({ tx, group }: GroupScope) => findRewards(tx, { groupId: group.id });

export const loadReward = async (scope: GroupScope, rewardId: string) =>
  found(
    (await loadRewards(scope)).find((reward) => reward.id === rewardId),
    'reward',
  );
