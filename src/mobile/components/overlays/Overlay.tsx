import type { ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '@/mobile/theme';

interface Props {
  label: string;
  /** From `usePresence`. */
  progress: Animated.Value;
  /** Called for a tap on the scrim, the back button and Escape. */
  onClose: () => void;
  /** Places the panel on the screen. */
  layout: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal window and scrim behind a sheet, a dialog or the drawer. */
export function Overlay({ label, progress, onClose, layout, children }: Props) {
  const backgroundColor = usePalette().scrim;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor, opacity: progress }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onClose} style={[styles.layer, layout]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
