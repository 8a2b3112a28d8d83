import { makeStyles, radius, TOUCH_TARGET, type ColourName } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: ColourName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, filled, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  filled: { backgroundColor: palette.fill },
}));
