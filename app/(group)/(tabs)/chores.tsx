import { Page } from '@/mobile/components/Page';

export default function ChoresRoute() {
  return <Page title="Chores" />;
}
