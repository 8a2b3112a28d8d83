import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/mobile/state/themeChoice';
import { palettes, type Scheme } from './scheme';

/** Themes what the system draws: the keyboard, pickers and the window behind the app. */
export function applyScheme(scheme: Scheme, choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(palettes[scheme].page);
}
