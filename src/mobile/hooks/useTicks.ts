import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import type { QueueItem } from '@/data/ticks/items';
import type { Chore } from '@/domain/chores/chore';
import { addMs, startOfDay, type Instant } from '@/domain/days/zone';
import { UNDO_MINUTES, undoDeadline } from '@/domain/points/ticks';
import { orRefusal, Refusal } from '@/domain/refusal';
import { countOf } from '@/domain/words';
import { rehearseTick, undoableTurn } from '@/mobile/controllers/ticking';
import { now } from '@/mobile/services/clock';
import { tickQueueOf } from '@/mobile/services/tickQueue';
import { confirm } from '@/mobile/state/confirm';
import { showToast } from '@/mobile/state/toast';
import { useHousehold } from './useHousehold';

/** Ticks and undos take one path, online or not: they show at once, and the queue sends them. */
export function useTicks() {
  const { household, groupId, me } = useHousehold();
  const queue = tickQueueOf(me.userId);
  const about = (chore: Chore) => ({ groupId, choreId: chore.id, choreName: chore.name, version: null });

  function enqueue(item: QueueItem) {
    queue.add(item, household).catch(() => {
      showToast({
        message: 'This phone couldn’t save that. Keep the app open until it is sent.',
        tone: 'bad',
      });
    });
  }

  function takeBack(chore: Chore, clientId: string) {
    enqueue({ ...about(chore), kind: 'undo', clientId, madeAt: now() });
    void Haptics.selectionAsync();
    showToast({ message: `Undone: ${chore.name}` });
  }

  function tickAt(chore: Chore, madeAt: Instant) {
    const made = { clientId: randomUUID(), madeAt };
    const turn = orRefusal(() => rehearseTick(household, { ...made, choreId: chore.id, userId: me.userId }));
    if (turn instanceof Refusal) return showToast({ message: turn.message });
    enqueue({ ...about(chore), ...made, kind: 'tick', dueDay: turn.dueDay });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast({
      message: `+${countOf(turn.points, 'point')} for ${chore.name}`,
      tone: 'good',
      action:
        now() <= undoDeadline(madeAt)
          ? { label: 'Undo', onPress: () => takeBack(chore, made.clientId) }
          : undefined,
    });
  }

  /** It asks first, because the minutes for undoing a tick dated yesterday are already over. */
  async function tickYesterday(chore: Chore) {
    const agreed = await confirm({
      title: `Did you do ${chore.name} yesterday?`,
      message: 'The points and your streak count on that day. You can’t undo this yourself.',
      confirmLabel: 'I did it yesterday',
    });
    if (agreed) tickAt(chore, addMs(startOfDay(household.today, household.timezone), -1000));
  }

  function undo(chore: Chore) {
    const clientId = undoableTurn(chore, me.userId, now())?.completionId;
    if (clientId) takeBack(chore, clientId);
    else showToast({ message: `You can undo your own tick for ${UNDO_MINUTES} minutes.` });
  }

  return { tick: (chore: Chore) => tickAt(chore, now()), tickYesterday, undo };
}
