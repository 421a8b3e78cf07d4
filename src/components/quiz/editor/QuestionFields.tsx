import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { QuizForm } from '../../../hooks/useQuizEditor';
import type { QuizQuestionType } from '../../../services/generated';
import { vQuizQuestionType } from '../../../services/generated/valibot.gen';
import { AppText } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';
import { FormTextField } from '../../form/FormTextField';
import { OptionFields } from './OptionFields';

export interface QuestionFieldsProps {
  form: QuizForm;
  index: number;
}

export function QuestionFields({ form, index }: QuestionFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const path = `questions.${index}` as const;
  const type = useWatch({ control, name: `${path}.type` });

  function changeType(nextType: QuizQuestionType) {
    form.setValue(`${path}.type`, nextType, { shouldDirty: true });
    if (nextType === 'single') {
      form.setValue(
        `${path}.correctOptions`,
        form.getValues(`${path}.correctOptions`).slice(0, 1),
      );
    }
  }

  return (
    <>
      <View style={styles.types}>
        <SegmentedControl
          options={vQuizQuestionType.options.map(value => ({
            value,
            label: t(`quiz.types.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
      </View>
      <FormTextField
        control={control}
        name={`${path}.prompt`}
        label={t('quiz.editor.prompt')}
        multiline
      />
      {type === 'free' ? (
        <AppText variant="caption" color="textMuted">
          {t('quiz.editor.freeHint')}
        </AppText>
      ) : (
        <OptionFields form={form} index={index} type={type} />
      )}
      <FormTextField
        control={control}
        name={`${path}.points`}
        label={t('quiz.editor.points')}
        icon="star-outline"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
    </>
  );
}

const styles = StyleSheet.create({ types: { marginHorizontal: -spacing.md } });
