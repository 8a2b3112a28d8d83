import { StyleSheet, View } from 'react-native';
import { radius, space, tones, TOUCH_TARGET, usePalette, type Tone } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ message, title, tone = 'neutral', icon, action, onDismiss }: Props) {
  const { ink, ground } = tones[tone];
  const backgroundColor = usePalette()[ground];
  const urgent = tone === 'bad' || tone === 'warning';
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.body}>
        <Icon name={icon ?? (urgent ? 'alert-circle-outline' : 'information-circle-outline')} tone={ink} />
        <View style={styles.words}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              <Text variant="label" tone={tone === 'neutral' ? 'accent' : ink}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {onDismiss && <IconButton icon="close-outline" label="Dismiss" tone="muted" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radius.md },
  body: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
