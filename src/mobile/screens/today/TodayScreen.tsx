import { useMemo } from 'react';
import { isUnsent } from '@/data/ticks/items';
import { countOf } from '@/domain/words';
import { Banner } from '@/mobile/components/Banner';
import { Card } from '@/mobile/components/Card';
import { Page } from '@/mobile/components/Page';
import { Section } from '@/mobile/components/Section';
import { todayModel } from '@/mobile/controllers/today';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { useIsSlow } from '@/mobile/hooks/useIsSlow';
import { useStore } from '@/mobile/hooks/useStore';
import { tickQueueOf } from '@/mobile/services/tickQueue';
import { BalanceCard } from './BalanceCard';
import { ComingUp } from './ComingUp';
import { NothingDue } from './NothingDue';
import { TickRow } from './TickRow';

export function TodayScreen() {
  const { household, me, busy, stale, refresh } = useHousehold();
  const queue = tickQueueOf(me.userId);
  const { items, notices } = useStore(queue);
  const waiting = items.filter(isUnsent).length;
  const isHeldUp = useIsSlow(waiting > 0);
  const model = useMemo(() => todayModel(household, me.userId), [household, me.userId]);

  // This goes in the header, where coming and going moves no row from under a thumb.
  const place = stale ? `Offline · ${household.name}` : household.name;
  const subtitle = isHeldUp ? `${countOf(waiting, 'change')} waiting to sync` : place;

  return (
    <Page title="Today" subtitle={subtitle} busy={busy} onRefresh={refresh}>
      {notices.map(({ id, title, message }) => (
        <Banner
          key={id}
          tone="warning"
          title={title}
          message={message}
          onDismiss={() => void queue.dismissNotice(id)}
        />
      ))}
      <BalanceCard member={me} progress={model.progress} />
      {model.pausedUntil && (
        <Banner
          icon="pause-circle-outline"
          message={`Chores are paused until the end of ${model.pausedUntil}.`}
        />
      )}
      {model.groups.map(({ id, label, note, rows }) => (
        <Section key={id ?? 'anyone'} label={label} note={note}>
          <Card rows>
            {rows.map((row) => (
              <TickRow key={row.chore.id} row={row} />
            ))}
          </Card>
        </Section>
      ))}
      {model.groups.length === 0 && <NothingDue />}
      {model.comingUp.length > 0 && <ComingUp rows={model.comingUp} />}
    </Page>
  );
}
