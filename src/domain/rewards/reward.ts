import { z } from 'zod';
import { lineOfText, wholeNumber } from '../fields';
import { Refusal } from '../refusal';
import { countOf } from '../words';

export const MAX_REWARD_COST = 10_000;

export const rewardFieldsSchema = z.object({
  title: lineOfText(40, 'Give the reward a name.'),
  cost: wholeNumber(1, MAX_REWARD_COST),
});

export const rewardSchema = rewardFieldsSchema.extend({ id: z.string(), active: z.boolean() });
export type Reward = z.infer<typeof rewardSchema>;

export const pointsMissing = (balance: number, cost: number) => Math.max(0, cost - balance);

export function checkAffordable(balance: number, cost: number) {
  const missing = pointsMissing(balance, cost);
  if (missing > 0)
    throw new Refusal('balance_too_low', `You need ${countOf(missing, 'more point')} for this.`);
}
