import { Redirect, Stack } from 'expo-router';
import { HouseholdProvider } from '@/mobile/components/shell/HouseholdProvider';
import { useStore } from '@/mobile/hooks/useStore';
import { activeGroup } from '@/mobile/state/activeGroup';
import { session } from '@/mobile/state/session';

export default function GroupLayout() {
  const userId = useStore(session)?.user.id;
  const groupId = useStore(activeGroup);
  if (!userId) return <Redirect href="/sign-in" />;
  if (!groupId) return <Redirect href="/groups" />;
  return (
    <HouseholdProvider key={`${userId}/${groupId}`} groupId={groupId} userId={userId}>
      <Stack screenOptions={{ headerShown: false }} />
    </HouseholdProvider>
  );
}
