import { useTranslation } from 'react-i18next';

import { computeDistribution } from '../../../services/quiz/distribution';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ColumnChart } from '../../common/ColumnChart';

/** Learners by score, with the largest bin highlighted. */
export function ScoreDistribution({
  scores,
  totalPoints,
}: {
  scores: number[];
  totalPoints: number;
}) {
  const { t } = useTranslation();
  const bins = computeDistribution(scores, totalPoints);
  const maxCount = Math.max(...bins.map(({ count }) => count));
  const columns = bins.map(({ fromPercent, toPercent, count }) => {
    const range = t('common.percent', { value: `${fromPercent}–${toPercent}` });
    return {
      category: range,
      value: count,
      fraction: count / maxCount,
      isHighlighted: count === maxCount,
      label: `${range}, ${t('common.learnerCount', { count })}`,
    };
  });
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('quiz.results.distribution')}
      </AppText>
      <ColumnChart columns={columns} />
    </Card>
  );
}
