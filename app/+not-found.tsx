import { NotFoundScreen } from '@/mobile/components/shell/NotFoundScreen';

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
