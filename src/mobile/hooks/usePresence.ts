import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const ENTER_MS = 220;
const LEAVE_MS = 140;

/**
 * Animates something in while `value` is not null, and out when it is. `shown` keeps the last value until the
 * way out has finished, and `progress` runs from 0 (gone) to 1 (in place).
 */
export function usePresence<T>(value: T | null): { shown: T | null; progress: Animated.Value } {
  const [shown, setShown] = useState(value);
  const [progress] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const present = value !== null;
  if (present && value !== shown) setShown(value);

  useEffect(() => {
    const duration = present ? ENTER_MS : LEAVE_MS;
    const animation = Animated.timing(progress, {
      toValue: present ? 1 : 0,
      duration: still ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(({ finished }) => {
      if (finished && !present) setShown(null);
    });
    return () => animation.stop();
  }, [present, progress, still]);

  return { shown, progress };
}
