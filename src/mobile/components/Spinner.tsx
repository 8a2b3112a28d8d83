import { ActivityIndicator } from 'react-native';
import { usePalette, type ColourName } from '@/mobile/theme';

export function Spinner({ label = 'Loading', tone = 'muted' }: { label?: string; tone?: ColourName }) {
  return <ActivityIndicator aria-label={label} color={usePalette()[tone]} />;
}
