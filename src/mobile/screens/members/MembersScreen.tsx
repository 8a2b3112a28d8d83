import { canManageChores, isAdmin } from '@/domain/groups/permissions';
import { countOf } from '@/domain/words';
import { Banner } from '@/mobile/components/Banner';
import { Card } from '@/mobile/components/Card';
import { Page } from '@/mobile/components/Page';
import { Section } from '@/mobile/components/Section';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { GroupControls } from './GroupControls';
import { Invites } from './Invites';
import { MemberRow } from './MemberRow';

export function MembersScreen() {
  const { household, me, busy, refresh } = useHousehold();
  return (
    <Page title="Members" subtitle={household.name} busy={busy} onRefresh={refresh}>
      <Section label={countOf(household.members.length, 'member')}>
        <Card rows>
          {household.members.map((member) => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </Card>
      </Section>
      {isAdmin(me) ? <Invites /> : <Banner message="To bring someone in, ask an admin for an invite." />}
      {canManageChores(me, household) && <GroupControls />}
    </Page>
  );
}
