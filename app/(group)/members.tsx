import { MembersScreen } from '@/mobile/screens/members/MembersScreen';

export default function MembersRoute() {
  return <MembersScreen />;
}
