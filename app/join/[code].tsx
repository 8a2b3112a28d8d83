import { useLocalSearchParams } from 'expo-router';
import { InviteScreen } from '@/mobile/screens/groups/InviteScreen';

export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteScreen key={code} code={code} />;
}
