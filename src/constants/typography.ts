import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansArabic_800ExtraBold } from '@expo-google-fonts/noto-sans-arabic/800ExtraBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';

export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  NotoNastaliqUrdu_400Regular,
  NotoNastaliqUrdu_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansArabic_800ExtraBold,
  ScheherazadeNew_400Regular,
};

type FontWeight = 'regular' | 'semibold' | 'heavy';

interface Typeface extends Record<FontWeight, keyof typeof fontSources> {
  lineHeightRatio: number;
}

export const typefaces = {
  latin: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    heavy: 'Inter_800ExtraBold',
    lineHeightRatio: 1.35,
  },
  arabic: {
    regular: 'NotoSansArabic_400Regular',
    semibold: 'NotoSansArabic_600SemiBold',
    heavy: 'NotoSansArabic_800ExtraBold',
    lineHeightRatio: 1.6,
  },
  urdu: {
    regular: 'NotoNastaliqUrdu_400Regular',
    semibold: 'NotoNastaliqUrdu_700Bold',
    heavy: 'NotoNastaliqUrdu_700Bold',
    lineHeightRatio: 2.25,
  },
} satisfies Record<string, Typeface>;

export const textVariants = {
  display: { fontSize: 28, weight: 'heavy' },
  title: { fontSize: 20, weight: 'heavy' },
  heading: { fontSize: 17, weight: 'heavy' },
  body: { fontSize: 15, weight: 'regular' },
  bodyStrong: { fontSize: 15, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'regular' },
  label: { fontSize: 13, weight: 'semibold' },
  footnote: { fontSize: 12, weight: 'regular' },
  pill: { fontSize: 12, weight: 'semibold' },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** Qur'anic text stacks marks above and below its letters, so its lines are tall. */
export function getVerseFontStyle(fontSize: number) {
  return {
    fontFamily: 'ScheherazadeNew_400Regular' satisfies keyof typeof fontSources,
    fontSize,
    lineHeight: Math.round(fontSize * 2.05),
  };
}
