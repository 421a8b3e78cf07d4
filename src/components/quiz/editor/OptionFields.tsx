import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import {
  removeOptionIndex,
  toggleOption,
} from '../../../services/quiz/answers';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
} from '../../../services/quiz/quizForm';
import { FieldFrame } from '../../common/FieldFrame';
import { TextButton } from '../../common/TextButton';
import { OptionField } from './OptionField';
import type { QuestionFieldsProps } from './QuestionFields';

export function OptionFields({
  form,
  index,
  type,
}: QuestionFieldsProps & { type: 'single' | 'multi' }) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: `questions.${index}.options`,
  });
  const { field: answerKey, fieldState } = useController({
    control,
    name: `questions.${index}.correctOptions`,
  });

  function removeOption(optionIndex: number) {
    remove(optionIndex);
    answerKey.onChange(removeOptionIndex(answerKey.value, optionIndex));
  }

  return (
    <>
      <FieldFrame
        label={t(`quiz.editor.options.${type}`)}
        error={fieldState.error?.message}
      >
        {fields.map(({ id }, optionIndex) => (
          <OptionField
            key={id}
            form={form}
            index={index}
            optionIndex={optionIndex}
            type={type}
            isCorrect={answerKey.value.includes(optionIndex)}
            onToggle={() =>
              answerKey.onChange(
                toggleOption(type, answerKey.value, optionIndex),
              )
            }
            onRemove={
              fields.length > MIN_OPTION_COUNT
                ? () => removeOption(optionIndex)
                : undefined
            }
          />
        ))}
      </FieldFrame>
      {fields.length < MAX_OPTION_COUNT && (
        <TextButton
          icon="plus"
          label={t('quiz.editor.addOption')}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
