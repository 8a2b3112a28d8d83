import { JoinScreen } from '@/mobile/screens/groups/JoinScreen';

export default function JoinRoute() {
  return <JoinScreen />;
}
