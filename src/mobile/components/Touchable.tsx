import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spaceKeyProps } from './spaceKey';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of everything that can be tapped: a button unless told otherwise, which dims when pressed. */
export function Touchable({ role = 'button', style, onPress, disabled, ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
