import { router } from 'expo-router';
import { canManageChores } from '@/domain/groups/permissions';
import { Button } from '@/mobile/components/Button';
import { EmptyState } from '@/mobile/components/EmptyState';
import { useHousehold } from '@/mobile/hooks/useHousehold';

export function NothingDue() {
  const { household, me } = useHousehold();
  if (household.chores.length > 0) {
    return <EmptyState icon="cafe-outline" title="Nothing due today" message="Put your feet up." />;
  }
  const mayAdd = canManageChores(me, household);
  const message = mayAdd
    ? 'Add what needs doing, and it shows up here on its day.'
    : 'When an admin adds some, they show up here.';
  return (
    <EmptyState icon="sparkles-outline" title="No chores yet" message={message}>
      {mayAdd && (
        <>
          <Button label="Add a chore" icon="add" onPress={() => router.push('/chore/new')} />
          <Button
            label="Pick starter chores"
            variant="secondary"
            onPress={() => router.push('/chore/starters')}
          />
        </>
      )}
    </EmptyState>
  );
}
