import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { getVerseFontStyle } from '../../constants/typography';
import { useIsLargeText } from '../../hooks/useLayout';
import type { VerseText } from '../../services/generated';
import { AppText } from '../common/AppText';

/** Scaled to 200%, this still fits the longest word on a 320 dp phone. */
const SMALL_FONT_SIZE = 20;

interface ArabicTextProps {
  arabic: VerseText;
  fontSize: number;
  color: ColorName;
}

/** Qur'anic text, which is never shortened. */
export function ArabicText({ arabic, fontSize, color }: ArabicTextProps) {
  const isLargeText = useIsLargeText();
  const renderLine = (text: string, size: number) => (
    <AppText
      align="center"
      color={color}
      accessibilityLanguage="ar"
      style={[styles.line, getVerseFontStyle(size)]}
    >
      {text}
    </AppText>
  );
  return (
    <View>
      {!!arabic.basmala && renderLine(arabic.basmala, SMALL_FONT_SIZE)}
      {renderLine(arabic.text, isLargeText ? SMALL_FONT_SIZE : fontSize)}
    </View>
  );
}

const styles = StyleSheet.create({ line: { writingDirection: 'rtl' } });
