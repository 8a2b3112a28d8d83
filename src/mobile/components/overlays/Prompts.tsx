import { useEffect, useId } from 'react';
import { createStore } from '@/data/store';
import { useStore } from '@/mobile/hooks/useStore';
import { ActionSheetHost } from './ActionSheetHost';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

// A modal window covers the app, and iOS opens a second one only from inside the first. So toasts, questions
// and action sheets are drawn by the frontmost sheet or drawer, and by the root when there is none.
const openModals = createStore<string[]>([]);

function Prompts({ inModal }: { inModal?: boolean }) {
  return (
    <>
      <ToastHost atTop={inModal} />
      <ActionSheetHost />
      <ConfirmHost />
    </>
  );
}

export function RootPrompts() {
  return useStore(openModals).length === 0 && <Prompts />;
}

/** While its modal is closing it is not `active`, and prompts wait for the window behind. */
export function ModalPrompts({ active }: { active: boolean }) {
  const id = useId();
  useEffect(() => {
    openModals.set([...openModals.get(), id]);
    return () => openModals.set(openModals.get().filter((other) => other !== id));
  }, [id]);
  return useStore(openModals).at(-1) === id && active && <Prompts inModal />;
}
