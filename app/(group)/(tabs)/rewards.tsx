import { Page } from '@/mobile/components/Page';

export default function RewardsRoute() {
  return <Page title="Rewards" />;
}
