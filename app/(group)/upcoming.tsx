import { UpcomingScreen } from '@/mobile/screens/upcoming/UpcomingScreen';

export default function UpcomingRoute() {
  return <UpcomingScreen />;
}
