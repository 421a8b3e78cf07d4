import i18next from 'i18next';
import { Dimensions, type TextStyle } from 'react-native';

import {
  type TextVariant,
  textVariants,
  typefaces,
} from '../../constants/typography';
import { hasArabicLetters } from '../../utils/text';

/** It follows the text's own script, so an Arabic name is set well in an English UI. */
function selectTypeface(text: string) {
  if (!hasArabicLetters(text)) {
    return typefaces.latin;
  }
  return i18next.language === 'ur' ? typefaces.urdu : typefaces.arabic;
}

/** Headings approach the body size as the phone's font scale grows, so that a long word still fits a line. */
function computeFontSize(variant: TextVariant): number {
  const { fontSize } = textVariants[variant];
  const bodySize = textVariants.body.fontSize;
  const fontScale = Math.max(1, Dimensions.get('window').fontScale);
  return Math.min(fontSize, bodySize + (fontSize - bodySize) / fontScale ** 2);
}

export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const typeface = selectTypeface(text);
  const fontSize = computeFontSize(variant);
  return {
    fontSize,
    fontFamily: typeface[textVariants[variant].weight],
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
  };
}
