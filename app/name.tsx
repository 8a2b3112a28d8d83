import { NameScreen } from '@/mobile/screens/signIn/NameScreen';

export default function NameRoute() {
  return <NameScreen />;
}
