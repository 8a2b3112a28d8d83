import { goHome } from '@/mobile/services/navigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Page } from '../Page';

export function NotFoundScreen() {
  return (
    <Page title="Not found" nav="none">
      <EmptyState
        icon="compass-outline"
        title="There’s nothing here"
        message="The link may have been cut short."
      >
        <Button label="Go to the start" onPress={goHome} />
      </EmptyState>
    </Page>
  );
}
