import { useTranslation } from 'react-i18next';

import type { ImportRow } from '../../services/generated';
import { ErrorBanner } from '../common/ErrorBanner';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';
import { StepBody, type StepProps } from './StepBody';

const SECTIONS = ['duplicates', 'problems', 'others', 'existing'] as const;

/** A likely duplicate stays in its section once it is answered, so that the list does not jump. */
function getSection({ outcome, candidates, problems }: ImportRow) {
  if (outcome === 'existing') {
    return 'existing';
  }
  if (candidates) {
    return 'duplicates';
  }
  return problems ? 'problems' : 'others';
}

export function ReviewStep({ editor, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { draft, updateDraft, preview, confirmation } = editor;
  const { newLearnerCount, newEnrolmentCount, undecidedRowCount } =
    preview.data?.summary ?? {};
  const isUnchanged = newLearnerCount === 0 && newEnrolmentCount === 0;

  return (
    <StepBody
      onBack={onBack}
      onNext={onNext}
      nextButton={{
        label: t('importer.review.submit'),
        icon: 'check',
        isDisabled: !preview.data,
        isBusy: preview.isPlaceholderData || confirmation.isPending,
      }}
      blockedReason={
        undecidedRowCount
          ? t('importer.review.undecidedCount', { count: undecidedRowCount })
          : isUnchanged && t('importer.review.nothingNew')
      }
    >
      <ErrorBanner error={confirmation.error} onRetry={onNext} />
      <QueryContent query={preview}>
        {({ rows, summary }) => (
          <GroupedList
            header={
              <ReviewSummary
                summary={summary}
                hasDuplicates={rows.some(
                  row => getSection(row) === 'duplicates',
                )}
                policy={draft.duplicatePolicy}
                onSelectPolicy={duplicatePolicy =>
                  updateDraft({ duplicatePolicy })
                }
              />
            }
            sections={SECTIONS.map(section => ({
              title: t(`importer.review.sections.${section}`),
              items: rows.filter(row => getSection(row) === section),
            }))}
            getKey={({ key }) => key}
            renderItem={row => (
              <ReviewRow
                row={row}
                onDecide={decision =>
                  updateDraft({
                    rowDecisions: {
                      ...draft.rowDecisions,
                      [row.key]: decision,
                    },
                  })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </StepBody>
  );
}
