import { useTranslation } from 'react-i18next';

import type { QuizAnswerInput, QuizSummary } from '../../../services/generated';
import { isAnswered } from '../../../services/quiz/answers';
import { useDates, useNow } from '../../../store/DatesContext';
import { Card } from '../../common/Card';
import { CardHeader } from '../../common/CardHeader';
import { IconButton } from '../../common/IconButton';
import { ProgressBar } from '../../common/ProgressBar';
import { describeTiming } from '../describeQuiz';

const MINUTE_MS = 60_000;
const WARNING_MINUTES = 15;

interface PagerProgressProps {
  quiz: QuizSummary;
  answers: QuizAnswerInput[];
  onOpenGrid?: () => void;
}

export function PagerProgress({
  quiz,
  answers,
  onOpenGrid,
}: PagerProgressProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const answeredCount = answers.filter(isAnswered).length;
  const title = t('quiz.take.progress', {
    number: answeredCount,
    total: answers.length,
  });
  const minutesLeft = quiz.schedule
    ? Math.max(
        0,
        Math.ceil((Date.parse(quiz.schedule.closesAt) - now) / MINUTE_MS),
      )
    : Infinity;
  return (
    <Card>
      <CardHeader
        title={title}
        subtitle={describeTiming(dates, quiz)}
        pill={
          minutesLeft <= WARNING_MINUTES
            ? {
                tone: 'danger',
                label: t('quiz.take.minutesLeft', { number: minutesLeft }),
              }
            : undefined
        }
        action={
          onOpenGrid && (
            <IconButton
              icon="view-grid-outline"
              color="primary"
              background="primaryTint"
              label={t('quiz.allQuestions')}
              onPress={onOpenGrid}
            />
          )
        }
      />
      <ProgressBar label={title} fraction={answeredCount / answers.length} />
    </Card>
  );
}
