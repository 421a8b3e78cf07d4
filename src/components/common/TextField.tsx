import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDirection, useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { getFontStyle } from './fontStyle';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  value: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isLargeText = useIsLargeText();
  const { fontFamily, fontSize, lineHeight } = getFontStyle(
    'body',
    inputProps.value || (inputProps.placeholder ?? ''),
  );
  // Unlike Text, TextInput does not mirror its alignment.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <FieldBox isFocused={isFocused} isInvalid={!!error}>
        {icon && !isLargeText && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize, textAlign, color: colors.text },
            inputProps.multiline && [styles.multiline, { lineHeight }],
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // FieldBox draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingStart: 0,
    paddingEnd: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 280,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
