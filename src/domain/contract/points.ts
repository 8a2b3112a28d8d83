import { z } from 'zod';
import { daySchema } from '../days/day';
import { instantSchema } from '../days/zone';
import { idSchema, lineOfText } from '../fields';
import { done, groupRoute, pageOf, pageQuery, windowed } from './route';

/** The first version of the household that shows the change. */
const version = z.number();

const statementEntrySchema = z.object({
  id: z.string(),
  day: z.string(),
  at: z.string(),
  delta: z.number(),
  reason: z.enum(['chore', 'undo', 'redemption', 'refund']),
  /** The completion's client id, or the redemption's id. */
  refId: z.string(),
  /** The chore's name or the reward's title. */
  title: z.string(),
  balanceAfter: z.number(),
  /** On the `undo` entry that an admin's void wrote. */
  voided: z.object({ voidedBy: z.string(), reason: z.string() }).nullable(),
});

export type StatementEntry = z.infer<typeof statementEntrySchema>;

export const pointRoutes = {
  completeTurn: groupRoute('POST', '/chores/:choreId/completions', {
    summary: 'Tick a chore. Sending a client id again gives its first outcome',
    access: 'member',
    body: z.object({ clientId: idSchema, dueDay: daySchema, completedAt: instantSchema.optional() }),
    reply: z.object({ points: z.number(), version }),
  }),
  undoCompletion: groupRoute('POST', '/completions/:clientId/undo', {
    summary: 'Undo your own tick within 10 minutes',
    access: 'member',
    body: z.object({ undoneAt: instantSchema.optional() }).nullish(),
    reply: z.object({ version }),
  }),
  voidCompletion: groupRoute('POST', '/completions/:clientId/void', {
    summary: 'Take back a false completion, with a reason that members can read',
    access: 'admin',
    body: z.object({ reason: lineOfText(200, 'Say why, so that everyone understands.') }),
    reply: done,
  }),
  getStatement: groupRoute('GET', '/members/:userId/statement', {
    summary: "List a member's point entries, newest first, with the running balance",
    access: 'member',
    query: pageQuery,
    reply: pageOf(statementEntrySchema).extend({
      ...windowed,
      balance: z.number(),
      /** On the last page: the sum of the entries from before the window. */
      carriedForward: z.number().nullable(),
    }),
  }),
};
