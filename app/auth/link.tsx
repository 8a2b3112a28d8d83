import { useLocalSearchParams } from 'expo-router';
import { LinkScreen } from '@/mobile/screens/signIn/LinkScreen';

export default function LinkRoute() {
  const { token = '', open } = useLocalSearchParams<{ token?: string; open?: string }>();
  return <LinkScreen key={token} token={token} meantForApp={open === 'app'} />;
}
