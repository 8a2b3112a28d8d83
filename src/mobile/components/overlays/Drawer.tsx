import { useEffect, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePresence } from '@/mobile/hooks/usePresence';
import { useStore } from '@/mobile/hooks/useStore';
import { closeDrawer, drawerOpen } from '@/mobile/state/drawer';
import { makeStyles, space } from '@/mobile/theme';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';
import { ModalPrompts } from './Prompts';

const MAX_WIDTH = 340;

export function Drawer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width * 0.86, MAX_WIDTH);
  const open = useStore(drawerOpen);
  const { shown, progress } = usePresence(open || null);

  // Signing out from the drawer must not leave it open for the next person.
  useEffect(() => closeDrawer, []);

  if (!shown) return null;
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] });
  return (
    <Overlay label="Menu" progress={progress} onClose={closeDrawer} layout={styles.layout}>
      <Animated.View
        style={[
          styles.panel,
          { width, paddingTop: insets.top, paddingBottom: insets.bottom, transform: [{ translateX }] },
        ]}
      >
        <View style={styles.header}>
          <IconButton icon="close-outline" label="Close menu" onPress={closeDrawer} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Animated.View>
      <ModalPrompts active={open} />
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => ({
  layout: { flexDirection: 'row' },
  panel: { borderRightWidth: 1, borderRightColor: palette.border, backgroundColor: palette.page },
  header: { minHeight: 56, justifyContent: 'center', paddingHorizontal: space.xs },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: 0 },
}));
