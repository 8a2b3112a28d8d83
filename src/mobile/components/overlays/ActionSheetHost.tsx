import { useEffect, useRef } from 'react';
import { usePresence } from '@/mobile/hooks/usePresence';
import { useStore } from '@/mobile/hooks/useStore';
import { currentActions, type SheetAction } from '@/mobile/state/actionSheet';
import { Row } from '../Row';
import { BottomPanel } from './BottomPanel';

export function ActionSheetHost() {
  const { shown, progress } = usePresence(useStore(currentActions));
  const chosen = useRef<SheetAction>(undefined);

  // The action waits until the sheet has gone, since it may open a window of its own.
  useEffect(() => {
    if (shown) return;
    const action = chosen.current;
    chosen.current = undefined;
    action?.onPress();
  }, [shown]);

  function close(action?: SheetAction) {
    chosen.current ??= action;
    currentActions.set(null);
  }

  if (!shown) return null;
  return (
    <BottomPanel rows title={shown.title} progress={progress} onClose={() => close()}>
      {shown.actions.map((action, index) => (
        <Row
          key={index}
          title={action.label}
          icon={action.icon}
          titleTone={action.destructive ? 'bad' : undefined}
          onPress={() => close(action)}
        />
      ))}
    </BottomPanel>
  );
}
