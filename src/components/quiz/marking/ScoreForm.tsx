import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { MIN_TARGET_SIZE, spacing } from '../../../constants/theme';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { formatLearnerName } from '../../../i18n/formatText';
import type { QuizTextAnswer } from '../../../services/generated';
import { vQuizScoreInput } from '../../../services/generated/valibot.gen';
import { parseWholeNumber, vWholeNumberText } from '../../../utils/numbers';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { CardHeader } from '../../common/CardHeader';
import { ErrorBanner } from '../../common/ErrorBanner';
import { FormTextField } from '../../form/FormTextField';
import { SubmitButton } from '../../form/SubmitButton';
import { ScreenBody } from '../../layout/Screen';
import { AnswerText } from '../AnswerText';

const PRESET_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

interface ScoreFormProps {
  answer: QuizTextAnswer;
  points: number;
  saveScore: (score: number) => Promise<void>;
  onDirtyChange: (isDirty: boolean) => void;
  /** Renders the scrolling content around the form's card. */
  children: (card: ReactNode) => ReactNode;
}

export function ScoreForm({
  answer,
  points,
  saveScore,
  onDirtyChange,
  children,
}: ScoreFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        score: v.pipe(
          vWholeNumberText,
          vQuizScoreInput.entries.score,
          v.maxValue(points),
        ),
      }),
    ),
    defaultValues: { score: String(answer.score ?? '') },
  });
  const { submit, isSubmitting, isDirty, error } = useFormSubmission(
    form,
    ({ score }) => saveScore(score),
  );
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);
  const typedScore = parseWholeNumber(
    useWatch({ control: form.control, name: 'score' }),
  );
  const presetScores = new Set(
    PRESET_FRACTIONS.map(fraction => Math.round(fraction * points)),
  );
  const name = formatLearnerName(answer.displayName);

  return (
    <ScreenBody
      actionBar={
        <SubmitButton
          label={t('quiz.marking.save')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ErrorBanner error={error} onRetry={submit} />
      {children(
        <Card>
          <CardHeader title={name} leading={<Avatar name={name} />} />
          <AnswerText text={answer.text} />
          <FormTextField
            control={form.control}
            name="score"
            label={t('quiz.marking.score', { total: points })}
            keyboardType="number-pad"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <View style={styles.presets}>
            {[...presetScores].map(score => (
              <Button
                key={score}
                isCompact
                label={String(score)}
                variant={score === typedScore ? 'primary' : 'secondary'}
                onPress={() =>
                  form.setValue('score', String(score), {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
                style={styles.preset}
              />
            ))}
          </View>
        </Card>,
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
  },
});
