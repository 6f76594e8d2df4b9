import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { Language } from '@upbow/shared/records';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold };

const NUNITO_FAMILIES = {
  '500': 'Nunito_500Medium',
  '700': 'Nunito_700Bold',
  '800': 'Nunito_800ExtraBold',
} as const;

export type TextVariant =
  | 'statistic'
  | 'title'
  | 'headline'
  | 'heading'
  | 'cardTitle'
  | 'input'
  | 'label'
  | 'body'
  | 'small'
  | 'tab'
  | 'overline';

export type Typography = Record<TextVariant, TextStyle>;

/** Display sizes start large, so they stop growing before a long word outgrows a phone's width. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  statistic: 1.4,
  title: 1.4,
  headline: 1.7,
  heading: 1.8,
};

export function createTypography(language: Language): Typography {
  const createStyle = (
    fontSize: number,
    lineHeight: number,
    weight: keyof typeof NUNITO_FAMILIES,
  ): TextStyle => ({
    fontSize,
    lineHeight,
    // Nunito has no Japanese glyphs.
    ...(language === 'ja' ? { fontWeight: weight } : { fontFamily: NUNITO_FAMILIES[weight] }),
  });

  return {
    statistic: { ...createStyle(36, 44, '800'), letterSpacing: -0.5 },
    title: { ...createStyle(28, 36, '800'), letterSpacing: -0.4 },
    headline: createStyle(20, 26, '800'),
    heading: createStyle(18, 24, '800'),
    cardTitle: createStyle(16, 22, '700'),
    // Below 16, mobile Safari zooms in on a focused field.
    input: createStyle(16, 22, '500'),
    label: createStyle(14, 20, '700'),
    body: createStyle(14, 20, '500'),
    small: createStyle(12, 16, '500'),
    tab: createStyle(11, 15, '700'),
    overline: { ...createStyle(11, 16, '800'), letterSpacing: 0.8, textTransform: 'uppercase' },
  };
}
