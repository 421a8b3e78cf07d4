import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../i18n/formatText';
import type { Quiz } from '../../../services/generated';
import { hasOpened } from '../../../services/quiz/quizStates';
import { useDates } from '../../../store/DatesContext';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { CardHeader } from '../../common/CardHeader';
import { IconBox } from '../../common/IconBox';
import { AttemptProgress } from '../AttemptProgress';
import {
  describeLaterClosing,
  describeSize,
  describeState,
  describeTiming,
} from '../describeQuiz';

export function QuizStatusCard({
  quiz: { summary, instructions },
}: {
  quiz: Quiz;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const { icon, tone } = describeState(summary);
  return (
    <Card>
      <CardHeader
        title={
          summary.schedule
            ? describeTiming(dates, summary)
            : t('quiz.draftHidden')
        }
        subtitle={joinDetails(
          describeLaterClosing(dates, summary),
          describeSize(summary),
        )}
        leading={<IconBox icon={icon} tone={tone} />}
      />
      {!!instructions && <AppText color="textMuted">{instructions}</AppText>}
      {hasOpened(summary) && <AttemptProgress quiz={summary} />}
    </Card>
  );
}
