import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

export const typeScale = {
  figure: { ...fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6, fontVariant: ['tabular-nums'] },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { ...fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    ...fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
