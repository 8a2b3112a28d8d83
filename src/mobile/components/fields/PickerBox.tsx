import { StyleSheet } from 'react-native';
import { space } from '@/mobile/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useBoxStyles } from './Field';

interface Props {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a field, shows the current choice, and opens one of the system's pickers. */
export function PickerBox({ label, text, placeholder, icon, invalid, onPress }: Props) {
  const box = useBoxStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text ?? placeholder}
      onPress={onPress}
      style={[box.box, styles.padded, invalid && box.invalid]}
    >
      <Text tone={text ? 'text' : 'placeholder'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  padded: { gap: space.sm, padding: space.md },
  text: { flex: 1 },
});
