import { useSyncExternalStore } from 'react';
import type { ReadableStore } from '@/data/store';

export function useStore<T>(store: ReadableStore<T>): T {
  return useSyncExternalStore(store.subscribe, store.get);
}
