import { SettingsScreen } from '@/mobile/screens/settings/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
