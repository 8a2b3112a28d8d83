import { Card } from '@/mobile/components/Card';
import { Segmented } from '@/mobile/components/fields/Segmented';
import { Page } from '@/mobile/components/Page';
import { Row } from '@/mobile/components/Row';
import { Section } from '@/mobile/components/Section';
import { useStore } from '@/mobile/hooks/useStore';
import { signOut } from '@/mobile/services/account';
import { confirm } from '@/mobile/state/confirm';
import { session } from '@/mobile/state/session';
import { themeChoice } from '@/mobile/state/themeChoice';
import { showToast } from '@/mobile/state/toast';
import { NameForm } from './NameForm';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

async function askToSignOut() {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'You’ll need a new link to sign in again.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (agreed) await signOut();
}

export function SettingsScreen() {
  const account = useStore(session);
  const theme = useStore(themeChoice);
  return (
    <Page title="Settings">
      <NameForm submitLabel="Save name" onSaved={() => showToast({ message: 'Name saved.', tone: 'good' })} />
      <Segmented label="Theme" options={THEMES} value={theme} onChange={themeChoice.set} />
      <Section label="Account">
        <Card rows>
          {account?.user.email ? <Row icon="mail-outline" title="Email" detail={account.user.email} /> : null}
          <Row icon="server-outline" title="Server" detail={account?.serverUrl} />
          <Row icon="log-out-outline" title="Sign out" titleTone="bad" onPress={askToSignOut} />
        </Card>
      </Section>
    </Page>
  );
}
