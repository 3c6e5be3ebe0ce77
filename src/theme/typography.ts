import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import type { TextStyle } from 'react-native';

export const fontFiles = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

const regular = 'Geist_400Regular';
const medium = 'Geist_500Medium';
const semibold = 'Geist_600SemiBold';
const bold = 'Geist_700Bold';

export const textStyles = {
  hero: { fontFamily: bold, fontSize: 38, lineHeight: 44, letterSpacing: -0.8 },
  code: { fontFamily: semibold, fontSize: 32, lineHeight: 40, letterSpacing: 6 },
  display: { fontFamily: semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  pill: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  fine: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

const LARGEST_SCALE = 2;
const LARGEST_FONT_SIZE = 40;

/** The system's text size can double small text. Headings are large already, and grow less. */
export function largestScale(variant: TextVariant): number {
  return Math.min(LARGEST_SCALE, LARGEST_FONT_SIZE / textStyles[variant].fontSize);
}

/** The cap for buttons and bars, which stay on screen while the page scrolls. */
export const CONTROL_SCALE = 1.6;

/** The cap on the deck, which cannot scroll. A card's details screen has no such cap. */
export const DECK_SCALE = 1.25;
