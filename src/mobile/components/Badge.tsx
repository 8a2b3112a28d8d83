import { StyleSheet, View } from 'react-native';
import { radius, space, tones, usePalette, type Tone } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { ink, ground } = tones[tone];
  const backgroundColor = usePalette()[ground];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} tone={ink} />}
        <Text variant="captionStrong" tone={ink} tabular style={styles.shrinks}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its words, in a column as well as in a row.
  holder: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  shrinks: { flexShrink: 1 },
});
