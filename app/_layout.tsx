import { Stack } from 'expo-router';
import { AppRoot } from '@/mobile/components/shell/AppRoot';

export { CrashScreen as ErrorBoundary } from '@/mobile/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </AppRoot>
  );
}
