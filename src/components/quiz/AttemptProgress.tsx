import { useTranslation } from 'react-i18next';

import type { QuizSummary } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { SplitRow } from '../layout/SplitRow';
import { describeState } from './describeQuiz';

/** How many of the class have taken a quiz, for staff. */
export function AttemptProgress({ quiz }: { quiz: QuizSummary }) {
  const { t } = useTranslation();
  const { attemptCount = 0, missingCount = 0 } = quiz.progress ?? {};
  const total = attemptCount + missingCount;
  const description = t('quiz.takenBy', { number: attemptCount, total });
  const { tone, label } = describeState(quiz);
  return (
    <>
      <ProgressBar
        label={description}
        fraction={attemptCount / total}
        tone={tone}
      />
      <SplitRow>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
        <Pill label={label} tone={tone} />
      </SplitRow>
    </>
  );
}
