import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { connect } from '@/data/client';
import { invalidField } from '@/domain/refusal';
import { Button } from '@/mobile/components/Button';
import { Disclosure } from '@/mobile/components/Disclosure';
import { FormText } from '@/mobile/components/fields/FormText';
import { serverUrlSchema } from '@/mobile/controllers/serverUrl';
import { useAction } from '@/mobile/hooks/useAction';
import { useStore } from '@/mobile/hooks/useStore';
import { serverAddress } from '@/mobile/state/serverAddress';
import { showToast } from '@/mobile/state/toast';

const serverForm = z.object({ address: serverUrlSchema });

async function chooseServer(serverUrl: string) {
  await connect({ serverUrl })('getHealth', {}).catch(() => {
    throw invalidField('address', `No Chore Tracker server answered at ${serverUrl}.`);
  });
  await serverAddress.set(serverUrl);
}

export function ServerSetting() {
  const address = useStore(serverAddress);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(serverForm),
    values: { address },
  });
  const choose = useAction(chooseServer, {
    onDone: () => showToast({ message: 'Connected to the server.', tone: 'good' }),
    onFieldError: (_, message) => setError('address', { message }),
  });
  const submit = handleSubmit((values) => choose.run(values.address));

  return (
    <Disclosure key={address} label="Server" summary={address} reveal={address === ''}>
      <FormText
        control={control}
        name="address"
        label="Server address"
        hint="Ask whoever runs your household’s server, or paste an invite link."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label="Use this server" variant="secondary" busy={choose.busy} onPress={submit} />
    </Disclosure>
  );
}
