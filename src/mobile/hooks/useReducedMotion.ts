import { AccessibilityInfo } from 'react-native';
import { createStore } from '@/data/store';
import { useStore } from './useStore';

const reducedMotion = createStore(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export function useReducedMotion(): boolean {
  return useStore(reducedMotion);
}
