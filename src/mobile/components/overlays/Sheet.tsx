import { usePresence } from '@/mobile/hooks/usePresence';
import { BottomPanel, type PanelContent } from './BottomPanel';
import { ModalPrompts } from './Prompts';

/** Its children are mounted only while it shows, so their state starts afresh each time. */
export function Sheet({ open, ...content }: PanelContent & { open: boolean }) {
  const { shown, progress } = usePresence(open || null);
  return shown && <BottomPanel {...content} progress={progress} above={<ModalPrompts active={open} />} />;
}
