import type { ReactNode } from 'react';
import type { HouseholdChore } from '@/domain/groups/household';
import { Page } from '@/mobile/components/Page';
import { QueryView } from '@/mobile/components/QueryView';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { useServerData } from '@/mobile/hooks/useServerData';

interface Props {
  choreId: string;
  children: (chore: HouseholdChore) => ReactNode;
}

/** Prefers the household's copy, which works offline and shows unsent ticks. Past chores are only on the server. */
export function WithChore({ choreId, children }: Props) {
  const { household, groupId } = useHousehold();
  const stored = useServerData('getChore', { groupId, choreId });
  const chore = household.chores.find(({ id }) => id === choreId) ?? stored.data;
  if (chore) return children(chore);
  return (
    <Page title="Chore">
      <QueryView query={stored}>{() => null}</QueryView>
    </Page>
  );
}
