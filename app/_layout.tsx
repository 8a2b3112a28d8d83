import { AppRoot } from '@/mobile/components/shell/AppRoot';
import { RootStack } from '@/mobile/components/shell/RootStack';
import { ServerDataProvider } from '@/mobile/services/ServerDataProvider';

export { CrashScreen as ErrorBoundary } from '@/mobile/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <AppRoot>
      <ServerDataProvider>
        <RootStack />
      </ServerDataProvider>
    </AppRoot>
  );
}
