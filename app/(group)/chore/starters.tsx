import { StartersScreen } from '@/mobile/screens/starters/StartersScreen';

export default function StartersRoute() {
  return <StartersScreen />;
}
