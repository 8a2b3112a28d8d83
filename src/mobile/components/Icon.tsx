import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColourName } from '@/mobile/theme';
import type { SOLID_ICONS } from '@/mobile/theme/solidIcons';

export type IconName =
  Extract<keyof typeof Ionicons.glyphMap, `${string}-outline`> | (typeof SOLID_ICONS)[number];

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourName;
}

/** Always decorative: the words beside it, or the label of the control around it, carry the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
