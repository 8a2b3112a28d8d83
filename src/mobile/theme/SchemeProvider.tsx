import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from '@/mobile/hooks/useStore';
import { themeChoice } from '@/mobile/state/themeChoice';
import { applyScheme } from './applyScheme';
import { palettes, SchemeContext, type Scheme } from './scheme';

function recolour(base: Theme, scheme: Scheme): Theme {
  const { solid, page, card, text, border, pink } = palettes[scheme];
  return { ...base, colors: { primary: solid, background: page, card, text, border, notification: pink } };
}

const navigationThemes = { light: recolour(DefaultTheme, 'light'), dark: recolour(DarkTheme, 'dark') };

export function SchemeProvider({ children }: { children: ReactNode }) {
  const choice = useStore(themeChoice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useEffect(() => applyScheme(scheme, choice), [scheme, choice]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationThemes[scheme]}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
