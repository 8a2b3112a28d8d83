import { Page } from '@/mobile/components/Page';

export default function TodayRoute() {
  return <Page title="Today" />;
}
