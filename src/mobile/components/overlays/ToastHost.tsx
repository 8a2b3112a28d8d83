import { useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePresence } from '@/mobile/hooks/usePresence';
import { useStore } from '@/mobile/hooks/useStore';
import { currentToast, dismissToast, toastClearance } from '@/mobile/state/toast';
import { column, makeStyles, radius, space, TOUCH_TARGET } from '@/mobile/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const icons = { neutral: null, good: 'checkmark-circle', bad: 'alert-circle-outline' } as const;

/** Over a sheet it goes `atTop`, so that it covers none of the sheet's controls. */
export function ToastHost({ atTop }: { atTop?: boolean }) {
  const top = useSafeAreaInsets().top + space.md;
  const styles = useStyles();
  const toast = useStore(currentToast);
  const bottom = useStore(toastClearance) + space.md;
  const { shown, progress } = usePresence(toast);
  const icon = icons[shown?.tone ?? 'neutral'];
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [space.lg, 0] });

  // Phones are told directly; browsers read out the status region, which is always there.
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function act() {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.region, atTop ? { top } : { bottom }]}>
      {shown && (
        <Animated.View style={[styles.toast, { opacity: progress, transform: [{ translateY }] }]}>
          {icon && <Icon name={icon} tone="onSolid" />}
          <Text variant="label" tone="onSolid" style={styles.message}>
            {shown.message}
          </Text>
          {shown.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" tone="onSolidAccent">
                {shown.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  region: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...column,
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.onSolidFill,
    backgroundColor: palette.solid,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    marginRight: -space.md,
  },
}));
