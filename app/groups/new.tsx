import { NewGroupScreen } from '@/mobile/screens/groups/NewGroupScreen';

export default function NewGroupRoute() {
  return <NewGroupScreen />;
}
