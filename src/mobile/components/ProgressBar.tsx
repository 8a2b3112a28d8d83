import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/mobile/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** For use on the lead card. */
  onSolid?: boolean;
  /** A colour from the palette, such as a member's. */
  colour?: string;
}

export function ProgressBar({ label, value, onSolid, colour }: Props) {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const backgroundColor = colour ?? (onSolid ? palette.onSolidAccent : palette.accent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: onSolid ? palette.onSolidFill : palette.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round },
});
