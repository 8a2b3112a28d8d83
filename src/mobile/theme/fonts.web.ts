/// <reference lib="dom.iterable" />
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

// The whole fonts weigh more than the app's code, so browsers get the subsets in public/fonts
// (made by scripts/subset-fonts.ts). Other scripts fall through to the system's font.
const fontFamily = 'Inter, system-ui, sans-serif';

export const fonts = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

for (const { fontWeight: weight } of Object.values(fonts)) {
  document.fonts.add(new FontFace('Inter', `url(/fonts/inter-${weight}.woff2)`, { weight, display: 'swap' }));
}

// Taking the family's name first stops the icon library from fetching its own copy.
loadAsync(Ionicons.getFontFamily(), '/fonts/ionicons.woff2').catch(console.warn);

/** A browser paints at once and swaps the font in when it arrives. */
export function useFontsReady(): boolean {
  return true;
}
