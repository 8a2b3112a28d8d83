import { Stack } from 'expo-router';
import { useStore } from '@/mobile/hooks/useStore';
import { activeGroup } from '@/mobile/state/activeGroup';
import { session } from '@/mobile/state/session';

/** Whoever is on a screen that is closed to them lands on the first open one, so the order matters. */
export function RootStack() {
  const account = useStore(session);
  const groupId = useStore(activeGroup);
  const named = Boolean(account?.user.displayName);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={named}>
        <Stack.Protected guard={groupId !== null}>
          <Stack.Screen name="(group)" />
        </Stack.Protected>
        <Stack.Screen name="groups/index" />
        <Stack.Screen name="groups/new" />
        <Stack.Screen name="join/index" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null && !named}>
        <Stack.Screen name="name" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
