import { useTranslation } from 'react-i18next';

import type { Quiz } from '../../../services/generated';
import { useDates } from '../../../store/DatesContext';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { IconBox } from '../../common/IconBox';
import { ListRow } from '../../common/ListRow';
import { Pill } from '../../common/Pill';
import { StatTile } from '../../common/StatTile';
import { Columns } from '../../layout/Columns';
import { ScreenBody } from '../../layout/Screen';
import { ScrollBody } from '../../layout/ScrollBody';
import { describeLaterClosing, describeTiming } from '../describeQuiz';
import { QuizHero } from '../QuizHero';

export function QuizIntroduction({
  quiz: { summary, instructions },
  onStart,
}: {
  quiz: Quiz;
  onStart: () => void;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const laterClosing = describeLaterClosing(dates, summary);
  const isOpen = summary.status === 'open';
  return (
    <ScreenBody
      actionBar={
        isOpen && <Button label={t('quiz.take.start')} onPress={onStart} />
      }
    >
      <ScrollBody>
        <QuizHero>
          <Pill
            tone="onHero"
            icon="clock-outline"
            label={describeTiming(dates, summary)}
          />
          <AppText variant="title" color="onHero">
            {t(isOpen ? 'quiz.take.readyTitle' : 'quiz.take.scheduledTitle')}
          </AppText>
          {!!instructions && (
            <AppText color="onHeroMuted">{instructions}</AppText>
          )}
          {!!laterClosing && (
            <AppText variant="caption" color="onHeroMuted">
              {laterClosing}
            </AppText>
          )}
        </QuizHero>
        <Columns>
          <StatTile
            icon="help-box-multiple-outline"
            value={summary.questionCount}
            label={t('quiz.editor.steps.questions')}
          />
          <StatTile
            icon="star-outline"
            value={summary.totalPoints}
            label={t('quiz.editor.points')}
          />
        </Columns>
        <RowGroup>
          <ListRow
            title={t('quiz.take.keptTitle')}
            subtitle={t('quiz.take.keptMessage')}
            leading={<IconBox icon="cellphone-check" />}
          />
          <ListRow
            title={t('quiz.take.onceTitle')}
            subtitle={t('quiz.take.resultsLater')}
            leading={<IconBox icon="send-outline" />}
          />
        </RowGroup>
      </ScrollBody>
    </ScreenBody>
  );
}
