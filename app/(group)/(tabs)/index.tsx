import { TodayScreen } from '@/mobile/screens/today/TodayScreen';

export default function TodayRoute() {
  return <TodayScreen />;
}
