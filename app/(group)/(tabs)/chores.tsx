import { ChoresScreen } from '@/mobile/screens/chores/list/ChoresScreen';

export default function ChoresRoute() {
  return <ChoresScreen />;
}
