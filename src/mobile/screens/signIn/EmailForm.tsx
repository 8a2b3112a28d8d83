import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { contract } from '@/domain/contract';
import { Button } from '@/mobile/components/Button';
import { FormText } from '@/mobile/components/fields/FormText';
import { useAction } from '@/mobile/hooks/useAction';
import { sendLink } from './sendLink';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(contract.sendSignInLink.body),
    defaultValues: { email },
  });
  const send = useAction(sendLink, {
    onDone: onSent,
    onFieldError: (_, message) => setError('email', { message }),
  });
  const submit = handleSubmit((values) => send.run(values.email));

  return (
    <>
      <FormText
        control={control}
        name="email"
        label="Email"
        hint="New here? The same link makes your account."
        placeholder="sam@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label="Send sign-in link" busy={send.busy} onPress={submit} />
    </>
  );
}
