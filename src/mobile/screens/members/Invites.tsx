import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { contract } from '@/domain/contract';
import { INVITE_DAYS, MAX_INVITE_USES } from '@/domain/groups/invites';
import { Button } from '@/mobile/components/Button';
import { FormStepper } from '@/mobile/components/fields/FormStepper';
import { Sheet } from '@/mobile/components/overlays/Sheet';
import { QueryView } from '@/mobile/components/QueryView';
import { Section } from '@/mobile/components/Section';
import { useAction } from '@/mobile/hooks/useAction';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { useServerData } from '@/mobile/hooks/useServerData';
import { api } from '@/mobile/services/api';
import { InviteCard } from './InviteCard';

const USUAL_USES = 5;

export function Invites() {
  const { groupId } = useHousehold();
  const invites = useServerData('listInvites', { groupId });
  const [creating, setCreating] = useState(false);
  const close = () => setCreating(false);

  return (
    <Section label="Invites">
      <QueryView query={invites}>
        {({ items }) => items.map((invite) => <InviteCard key={invite.code} invite={invite} />)}
      </QueryView>
      <Button
        label="Invite someone"
        icon="person-add-outline"
        variant={invites.data?.items.length ? 'secondary' : 'primary'}
        onPress={() => setCreating(true)}
      />
      <Sheet open={creating} title="New invite" onClose={close}>
        <InviteForm onDone={close} />
      </Sheet>
    </Section>
  );
}

function InviteForm({ onDone }: { onDone: () => void }) {
  const { groupId } = useHousehold();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contract.createInvite.body),
    defaultValues: { uses: USUAL_USES },
  });
  const create = useAction((body: { uses: number }) => api('createInvite', { groupId, body }), { onDone });
  return (
    <>
      <FormStepper
        control={control}
        name="uses"
        label="How many people can use it"
        hint={`It works for ${INVITE_DAYS} days.`}
        min={1}
        max={MAX_INVITE_USES}
      />
      <Button label="Create invite" busy={create.busy} onPress={handleSubmit((body) => create.run(body))} />
    </>
  );
}
