import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useLayout';
import type { QuizQuestionType } from '../../../services/generated';
import { createThemedStyles, useTheme } from '../../../store/ThemeContext';
import { PressableScale } from '../../animations/PressableScale';
import { AppText } from '../../common/AppText';
import { getFontStyle } from '../../common/fontStyle';
import { IconButton } from '../../common/IconButton';
import { useFieldScrolling } from '../../common/useFieldScrolling';
import { getNextKeyProps } from '../../form/FormTextField';
import {
  getOptionRole,
  OptionIndicator,
  useOptionBoxStyle,
} from '../OptionTile';
import type { QuestionFieldsProps } from './QuestionFields';

interface OptionFieldProps extends QuestionFieldsProps {
  optionIndex: number;
  type: QuizQuestionType;
  isCorrect: boolean;
  onToggle: () => void;
  onRemove?: () => void;
}

/** An option's text, between the control that makes it correct and the one that removes it. */
export function OptionField({
  form,
  index,
  optionIndex,
  type,
  isCorrect,
  onToggle,
  onRemove,
}: OptionFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: `questions.${index}.options.${optionIndex}.text`,
  });
  const [isFocused, setIsFocused] = useState(false);
  const { fieldRef } = useFieldScrolling(isFocused, error?.message);
  const tone = isCorrect ? 'success' : undefined;
  const boxStyle = useOptionBoxStyle(tone);
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const number = optionIndex + 1;
  const label = t('quiz.editor.option', { number });
  const { fontFamily, fontSize } = getFontStyle('body', value || label);

  return (
    <>
      <View ref={fieldRef} style={[boxStyle, error && styles.invalid]}>
        <PressableScale
          role={getOptionRole(type)}
          label={t('quiz.editor.optionIsCorrect', { number })}
          aria-checked={isCorrect}
          onPress={onToggle}
          style={styles.toggle}
        >
          <OptionIndicator type={type} tone={tone} />
        </PressableScale>
        <TextInput
          ref={ref}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...getNextKeyProps(() =>
            form.setFocus(`questions.${index}.options.${optionIndex + 1}.text`),
          )}
          style={[styles.input, { fontFamily, fontSize, textAlign }]}
        />
        {onRemove && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('quiz.editor.removeOption', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      {!!error?.message && (
        <AppText variant="caption" color="danger" role="alert">
          {error.message}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  toggle: { padding: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingStart: 0,
    paddingEnd: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
