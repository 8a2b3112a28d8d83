import { createContext, use } from 'react';
import type { Household, Member } from '@/domain/groups/household';

export type HouseholdView = {
  /** The server's last reply, moved on to today, with unsent ticks laid over it. */
  household: Household;
  groupId: string;
  me: Member;
  /** Whether a slow call is under way. */
  busy: boolean;
  /** Whether the server is out of reach, so that others’ changes may be missing. */
  stale: boolean;
  refresh(): Promise<unknown>;
};

export const HouseholdContext = createContext<HouseholdView | null>(null);

export function useHousehold(): HouseholdView {
  const view = use(HouseholdContext);
  if (!view) throw new Error('This screen must be inside a HouseholdProvider.');
  return view;
}
