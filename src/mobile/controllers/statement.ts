import type { StatementEntry } from '@/domain/contract/points';
import { formatRelativeDay } from '@/domain/days/format';
import { personIn, type Household } from '@/domain/groups/household';
import { capitalised } from '@/domain/words';

const REASONS = { chore: 'Done', undo: 'Undone', redemption: 'Redeemed', refund: 'Refunded' };

export type StatementLine = ReturnType<typeof statementLines>[number];

export function statementLines(entries: StatementEntry[], household: Household) {
  const reversed = new Set(entries.filter(({ reason }) => reason === 'undo').map(({ refId }) => refId));
  return entries.map(({ id, title, reason, refId, day, delta, balanceAfter, voided }) => ({
    id,
    title,
    detail: `${capitalised(formatRelativeDay(day, household.today))} · ${voided ? 'Voided' : REASONS[reason]}`,
    note: voided && `${personIn(household, voided.voidedBy).displayName}: ${voided.reason}`,
    change: delta > 0 ? `+${delta}` : `−${-delta}`,
    balanceAfter,
    /** Set while the entry is a completion that still stands. */
    completionId: reason === 'chore' && !reversed.has(refId) ? refId : null,
  }));
}
