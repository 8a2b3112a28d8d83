import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/mobile/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Says what is inside while it is folded. */
  summary?: string;
  /** Unfolds it whenever this turns true, as when a field inside has an error. */
  reveal?: boolean;
  children: ReactNode;
}

export function Disclosure({ label, summary, reveal = false, children }: Props) {
  const [open, setOpen] = useState(reveal);
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) setOpen(true);
  }

  return (
    <View style={styles.stack}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {summary && !open ? (
            <Text variant="caption" tone="muted">
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
