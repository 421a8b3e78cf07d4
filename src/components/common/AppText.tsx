import i18next from 'i18next';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../constants/theme';
import {
  type TextVariant,
  textVariants,
  typefaces,
} from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';
import { hasArabicLetters } from '../../utils/text';

interface AppTextProps extends Omit<TextProps, 'children'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center';
  children: string | number;
}

/** The typeface follows the text's own script, so an Arabic name is set well in an English UI. */
export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const { fontSize, weight } = textVariants[variant];
  const arabicScriptTypeface =
    i18next.language === 'ur' ? typefaces.urdu : typefaces.arabic;
  const typeface = hasArabicLetters(text)
    ? arabicScriptTypeface
    : typefaces.latin;
  return {
    fontSize,
    fontFamily: typeface[weight],
    lineHeight: Math.round(fontSize * typeface.lineHeightRatio),
  };
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        styles[align],
        getFontStyle(variant, String(props.children)),
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' under a right-to-left layout direction.
  start: { textAlign: 'left', flexShrink: 1 },
  center: { textAlign: 'center', flexShrink: 1 },
});
