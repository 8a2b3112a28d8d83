import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createTickQueue, type TickQueue } from '@/data/ticks/queue';
import { session } from '@/mobile/state/session';
import { api } from './api';
import { onSaveElsewhere } from './otherTabs';
import { queryClient } from './queryCache';

const queues = new Map<string, TickQueue>();

// Otherwise this tab's next save would drop the unsent ticks of another.
onSaveElsewhere(() => queues.forEach((queue) => void queue.reload().then(queue.flush)));

export function tickQueueOf(userId: string): TickQueue {
  const queue =
    queues.get(userId) ??
    createTickQueue({
      userId,
      storage: AsyncStorage,
      ownersApi: () => (session.get()?.user.id === userId ? api : null),
      onAnswered: () => void queryClient.invalidateQueries({ queryKey: [userId, 'getHousehold'] }),
    });
  queues.set(userId, queue);
  return queue;
}

// Only a change of network matters here, so NetInfo need not probe the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Sends now, on reconnecting and on coming to the foreground, until the returned function is called. */
export function keepSending(queue: TickQueue) {
  const stop = queue.start();
  const stopWatchingNetwork = NetInfo.addEventListener(
    ({ isConnected }) => void (isConnected && queue.flush()),
  );
  const foreground = AppState.addEventListener(
    'change',
    (state) => void (state === 'active' && queue.flush()),
  );
  return () => {
    stop();
    stopWatchingNetwork();
    foreground.remove();
  };
}
