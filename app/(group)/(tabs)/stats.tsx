import { Page } from '@/mobile/components/Page';

export default function StatsRoute() {
  return <Page title="Stats" />;
}
