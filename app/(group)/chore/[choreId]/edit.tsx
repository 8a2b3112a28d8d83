import { useLocalSearchParams } from 'expo-router';
import { ChoreEditor } from '@/mobile/screens/chores/editor/ChoreEditor';
import { WithChore } from '@/mobile/screens/chores/WithChore';

export default function EditChoreRoute() {
  const { choreId } = useLocalSearchParams<{ choreId: string }>();
  return <WithChore choreId={choreId}>{(chore) => <ChoreEditor key={chore.id} chore={chore} />}</WithChore>;
}
