import { useTranslation } from 'react-i18next';

import { useQuizAttempt } from '../../hooks/useQuizzes';
import type { Quiz, QuizAttempt } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { QueryContent } from '../layout/QueryContent';
import { AnswerList } from './AnswerList';
import { QuizHero } from './QuizHero';
import { QuizSkeleton } from './QuizScreen';
import { ScoreRing } from './ScoreRing';

/** A submitted attempt, for its learner or for staff. */
export function AttemptReview({
  quiz,
  attemptId,
}: {
  quiz: Quiz;
  attemptId: string;
}) {
  const query = useQuizAttempt(quiz.summary.id, attemptId);
  return (
    <QueryContent
      query={query}
      skeleton={<QuizSkeleton />}
      refreshErrorBanner={null}
    >
      {attempt => (
        <AnswerList
          questions={quiz.questions}
          answers={attempt.answers}
          header={<AttemptHero quiz={quiz} attempt={attempt} />}
        />
      )}
    </QueryContent>
  );
}

function AttemptHero({ quiz, attempt }: { quiz: Quiz; attempt: QuizAttempt }) {
  const { t } = useTranslation();
  const dates = useDates();
  if (!attempt.scores) {
    return (
      <QuizHero
        decoration={
          <Icon name="check-circle-outline" color="onHero" size={56} />
        }
      >
        <Pill
          tone="onHero"
          icon="clock-outline"
          label={dates.formatInstant(attempt.submittedAt)}
        />
        <AppText variant="title" color="onHero" role="alert">
          {t('quiz.take.receivedTitle')}
        </AppText>
        <AppText color="onHeroMuted">{t('quiz.take.resultsLater')}</AppText>
      </QuizHero>
    );
  }
  const { autoScore, manualScore } = attempt.scores;
  const score = autoScore + manualScore;
  const total = quiz.summary.totalPoints;
  const unmarkedCount = attempt.answers.filter(
    answer => answer.score === undefined,
  ).length;
  return (
    <QuizHero decoration={<ScoreRing fraction={score / total} />}>
      <AppText variant="label" color="onHeroMuted">
        {t('quiz.result.total')}
      </AppText>
      <AppText variant="display" color="onHero">
        {t('quiz.scoreOutOf', { score, total })}
      </AppText>
      {autoScore > 0 && manualScore > 0 && (
        <AppText variant="caption" color="onHeroMuted">
          {t('quiz.result.breakdown', { autoScore, manualScore })}
        </AppText>
      )}
      {unmarkedCount > 0 && (
        <Pill
          tone="onHero"
          label={t('quiz.toMark', { number: unmarkedCount })}
        />
      )}
    </QuizHero>
  );
}
