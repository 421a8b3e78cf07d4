import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../common/AppText';
import { FieldFrame } from '../../common/FieldFrame';
import { OptionPicker } from '../OptionPicker';
import type { QuestionFieldsProps } from './QuestionFields';

/** A question of a quiz with attempts, of which only the correct options can change. */
export function AnswerKeyFields({ form, index }: QuestionFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: `questions.${index}.correctOptions`,
  });
  const { type, prompt, options } = form.getValues(`questions.${index}`);
  return (
    <>
      <AppText>{prompt}</AppText>
      {type === 'free' ? (
        <AppText variant="caption" color="textMuted">
          {t('quiz.editor.freeHint')}
        </AppText>
      ) : (
        <FieldFrame
          label={t(`quiz.editor.options.${type}`)}
          error={fieldState.error?.message}
        >
          <OptionPicker
            type={type}
            options={options.map(({ text }) => text)}
            tone="success"
            selectedIndexes={field.value}
            onChange={field.onChange}
          />
        </FieldFrame>
      )}
    </>
  );
}
