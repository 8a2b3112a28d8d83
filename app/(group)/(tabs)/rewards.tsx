import { RewardsScreen } from '@/mobile/screens/rewards/RewardsScreen';

export default function RewardsRoute() {
  return <RewardsScreen />;
}
