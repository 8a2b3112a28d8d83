import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
// Loaded with the root so that it listens for the browser's back button before the router does.
import '@/mobile/hooks/browserExit';
import { themeChoice } from '@/mobile/state/themeChoice';
import { useFontsReady } from '@/mobile/theme/fonts';
import { SchemeProvider } from '@/mobile/theme/SchemeProvider';
import { RootPrompts } from '../overlays/Prompts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the chosen theme are in, so nothing flashes. */
export function AppRoot({ children }: { children: ReactNode }) {
  const [themeReady, setThemeReady] = useState(false);
  const ready = useFontsReady() && themeReady;

  useEffect(() => {
    void themeChoice.ready.then(() => setThemeReady(true));
  }, []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <SchemeProvider>
      {children}
      <RootPrompts />
    </SchemeProvider>
  );
}
