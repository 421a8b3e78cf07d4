import { useTranslation } from 'react-i18next';

import { useRefreshQuizzes } from '../../../hooks/useQuizzes';
import { formatPercent } from '../../../i18n/formatText';
import type { Quiz, QuizResults } from '../../../services/generated';
import { EmptyState } from '../../common/EmptyState';
import { IconNote } from '../../common/IconNote';
import { StatTile } from '../../common/StatTile';
import { Columns } from '../../layout/Columns';
import { ScrollBody } from '../../layout/ScrollBody';
import { QuizStatusCard } from './QuizStatusCard';
import { ScoreDistribution } from './ScoreDistribution';

export function QuizOverview({
  quiz,
  results,
}: {
  quiz: Quiz;
  results: QuizResults;
}) {
  const { t } = useTranslation();
  const refreshQuizzes = useRefreshQuizzes();
  const { totalPoints } = quiz.summary;
  const scores = results.attempts.flatMap(({ score, unmarkedCount }) =>
    unmarkedCount === 0 ? score : [],
  );
  const meanScore =
    scores.reduce((sum, score) => sum + score, 0) / scores.length;
  return (
    <ScrollBody onRefresh={refreshQuizzes}>
      <QuizStatusCard quiz={quiz} />
      {scores.length === 0 ? (
        <EmptyState
          icon="chart-box-outline"
          title={t('quiz.results.emptyTitle')}
          message={t('quiz.results.onlyMarked')}
        />
      ) : (
        <>
          <Columns>
            <StatTile
              icon="chart-box-outline"
              value={formatPercent(meanScore / totalPoints)}
              label={t('quiz.results.average')}
            />
            <StatTile
              icon="arrow-up-bold-outline"
              tone="success"
              value={formatPercent(Math.max(...scores) / totalPoints)}
              label={t('quiz.results.highest')}
            />
            <StatTile
              icon="arrow-down-bold-outline"
              tone="warning"
              value={formatPercent(Math.min(...scores) / totalPoints)}
              label={t('quiz.results.lowest')}
            />
          </Columns>
          <ScoreDistribution scores={scores} totalPoints={totalPoints} />
          {scores.length < results.attempts.length && (
            <IconNote
              icon="information-outline"
              text={t('quiz.results.onlyMarked')}
            />
          )}
        </>
      )}
    </ScrollBody>
  );
}
