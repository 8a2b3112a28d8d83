import { useSyncExternalStore } from 'react';
import type { Instant } from '@/domain/days/zone';
import { now } from '@/mobile/services/clock';

function everySecond(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Follows a value that depends on the time, and renders again only when it changes. */
export function useClock<Value extends string | boolean>(read: (now: Instant) => Value): Value {
  return useSyncExternalStore(everySecond, () => read(now()));
}
