import { Button } from '@/mobile/components/Button';
import { Page } from '@/mobile/components/Page';
import { Text } from '@/mobile/components/Text';
import { signOut } from '@/mobile/services/account';
import { goHome } from '@/mobile/services/navigation';
import { NameForm } from '../settings/NameForm';

export function NameScreen() {
  return (
    <Page title="Welcome" nav="none">
      <Text variant="title">What should we call you?</Text>
      <NameForm submitLabel="Continue" autoFocus onSaved={goHome} />
      <Button label="Sign out" variant="quiet" onPress={signOut} />
    </Page>
  );
}
