import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { QuizQuestion } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Pill, type PillProps } from '../common/Pill';
import { SplitRow } from '../layout/SplitRow';

export interface QuestionProps {
  question: QuizQuestion;
  index: number;
}

/** The padded content of a question's card. `pill` defaults to the question's points. */
export function QuestionBlock({
  question,
  index,
  pill,
  children,
}: PropsWithChildren<QuestionProps & { pill?: PillProps }>) {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <SplitRow>
        <AppText variant="label" color="textMuted">
          {t('quiz.questionNumber', { number: index + 1 })}
        </AppText>
        <Pill
          label={t('quiz.pointCount', { count: question.points })}
          {...pill}
        />
      </SplitRow>
      <AppText variant="heading" role="heading">
        {question.prompt || t('quiz.editor.blankQuestion')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: spacing.lg },
});
