import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  CormorantGaramond_500Medium_Italic,
  CormorantGaramond_600SemiBold,
  JetBrainsMono_500Medium,
  Jost_400Regular,
  Jost_500Medium,
};

export const fontFamilies = {
  serif: 'CormorantGaramond_600SemiBold',
  serifItalic: 'CormorantGaramond_500Medium_Italic',
  sans: 'Jost_400Regular',
  sansMedium: 'Jost_500Medium',
  mono: 'JetBrainsMono_500Medium',
} satisfies Record<string, keyof typeof fontAssets>;

const serif = { fontFamily: fontFamilies.serif, fontVariant: ['lining-nums'] } satisfies TextStyle;

export const textStyles = {
  hero: { ...serif, fontSize: 52, lineHeight: 58 },
  display: { ...serif, fontSize: 38, lineHeight: 42 },
  title: { ...serif, fontSize: 26, lineHeight: 30 },
  cardTitle: { ...serif, fontSize: 21, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.sansMedium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.sansMedium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.sansMedium, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  timestamp: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
