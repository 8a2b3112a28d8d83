import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_MINUTES, signInCodeSchema } from '@/domain/contract/auth';
import { Banner } from '@/mobile/components/Banner';
import { Button } from '@/mobile/components/Button';
import { FormText } from '@/mobile/components/fields/FormText';
import { Page } from '@/mobile/components/Page';
import { Text } from '@/mobile/components/Text';
import { useAction } from '@/mobile/hooks/useAction';
import { signIn } from '@/mobile/services/account';
import { goHome } from '@/mobile/services/navigation';
import { showToast } from '@/mobile/state/toast';
import { refusedAt } from '../refusedAt';
import { sendLink } from './sendLink';

const codeForm = z.object({ code: signInCodeSchema });

interface Props {
  email: string;
  /** The server has no way to send mail. */
  printed: boolean;
  onChangeEmail: () => void;
}

export function CodeStep({ email, printed, onChangeEmail }: Props) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const enter = useAction(
    (code: string) => signIn({ method: 'code', email, code }).catch(refusedAt('code')),
    {
      onDone: goHome,
      onFieldError: (_, message) => setError('code', { message }),
    },
  );
  const resend = useAction(sendLink, { onDone: () => showToast({ message: 'A new link is on its way.' }) });
  const submit = handleSubmit(({ code }) => enter.run(code));

  return (
    <Page title={printed ? 'Find your link' : 'Check your email'} nav="none">
      <Text>
        {printed ? 'There’s a link for ' : 'We’ve sent a link to '}
        <Text variant="strong">{email}</Text>. Open it on this device, or enter the code that came with it.
      </Text>
      {printed && (
        <Banner
          icon="terminal-outline"
          title="Look in the server’s output"
          message="This server doesn’t send email, so it printed the link and code in the window where it runs."
        />
      )}
      <FormText
        control={control}
        name="code"
        label="Sign-in code"
        hint={`${SIGN_IN_CODE_DIGITS} digits. It works for ${SIGN_IN_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" busy={enter.busy} onPress={submit} />
      <Button
        label="Send a new link"
        variant="secondary"
        busy={resend.busy}
        onPress={() => resend.run(email)}
      />
      <Button label="Use a different email" variant="quiet" onPress={onChangeEmail} />
    </Page>
  );
}
