import { SignInScreen } from '@/mobile/screens/signIn/SignInScreen';

export default function SignInRoute() {
  return <SignInScreen />;
}
