import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = { primary: 'onSolid', secondary: 'text', quiet: 'accent', danger: 'bad' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  /** Shows a spinner and ignores presses, so that nothing is sent twice. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Tells apart buttons that read the same, as in "Redeem Film night". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, busy, disabled, compact, style, ...rest }: Props) {
  const styles = useStyles();
  const ink = inks[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner tone={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} tone={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md, gap: space.xs },
  primary: { backgroundColor: palette.solid },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  quiet: {},
  danger: { backgroundColor: palette.badSoft },
  label: { flexShrink: 1 },
}));
