import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { type TextVariant } from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';
import { getFontStyle } from './fontStyle';

interface AppTextProps extends Omit<TextProps, 'children'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center';
  children: string | number;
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
