import { GroupsScreen } from '@/mobile/screens/groups/GroupsScreen';

export default function GroupsRoute() {
  return <GroupsScreen />;
}
