import { createStore } from '@/data/store';
import type { IconName } from '@/mobile/components/Icon';

export interface SheetAction {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionList {
  title: string;
  actions: SheetAction[];
}

export const currentActions = createStore<ActionList | null>(null);

export function showActions(list: ActionList): void {
  currentActions.set(list);
}
