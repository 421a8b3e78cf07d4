import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type { Homework } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { SplitRow } from '../layout/SplitRow';
import { describeProgress, getHomeworkStatus } from './homeworkStatus';
import { useDueState } from './useDueState';

/** How much of the class has submitted. It renders nothing for a learner, who receives no progress. */
export function ClassProgress({ homework }: { homework: Homework }) {
  const { t } = useTranslation();
  const { tone, label } = getHomeworkStatus(
    t,
    homework,
    useDueState(homework.dueAt),
  );
  const { progress } = homework;
  if (!progress) {
    return null;
  }
  const summary = describeProgress(t, progress);
  return (
    <>
      <ProgressBar
        label={summary}
        fraction={progress.submissionCount / progress.learnerCount}
        tone={tone}
      />
      <SplitRow>
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            summary,
            progress.lateCount > 0 &&
              t('homework.lateCount', { number: progress.lateCount }),
          )}
        </AppText>
        {label && (
          <Pill
            label={label}
            tone={tone}
            icon={tone === 'success' ? 'check' : undefined}
          />
        )}
      </SplitRow>
    </>
  );
}
