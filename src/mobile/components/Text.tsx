import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, usePalette, type ColourName } from '@/mobile/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: ColourName;
  /** Digits of equal width, so that figures line up and don't jiggle as they change. */
  tabular?: boolean;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', tabular, centred, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...rest}
      style={[variants[variant], tabular && styles.tabular, centred && styles.centred, { color }, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
