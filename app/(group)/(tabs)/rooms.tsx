import { Page } from '@/mobile/components/Page';

export default function RoomsRoute() {
  return <Page title="Rooms" />;
}
