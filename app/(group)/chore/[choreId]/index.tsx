import { useLocalSearchParams } from 'expo-router';
import { ChoreScreen } from '@/mobile/screens/chores/detail/ChoreScreen';
import { WithChore } from '@/mobile/screens/chores/WithChore';

export default function ChoreRoute() {
  const { choreId } = useLocalSearchParams<{ choreId: string }>();
  return <WithChore choreId={choreId}>{(chore) => <ChoreScreen key={chore.id} chore={chore} />}</WithChore>;
}
