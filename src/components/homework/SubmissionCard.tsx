import { useTranslation } from 'react-i18next';

import { createServerPhoto } from '../../hooks/useMedia';
import type { Submission } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { PhotoGrid } from '../media/PhotoGrid';

/** What a learner submitted, and when. */
export function SubmissionCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { submittedAt, late, text, photoKeys } = submission;
  return (
    <Card>
      <CardHeader
        title={t('homework.status.submitted')}
        subtitle={
          submittedAt
            ? dates.formatInstant(submittedAt)
            : t('homework.status.doneInClass')
        }
        leading={<IconBox icon="check" tone="info" />}
        pill={
          late
            ? {
                icon: 'clock-outline',
                tone: 'warning',
                label: t('homework.status.late'),
              }
            : undefined
        }
      />
      {!!text && <AppText selectable>{text}</AppText>}
      {photoKeys.length > 0 && (
        <PhotoGrid photos={photoKeys.map(createServerPhoto)} />
      )}
    </Card>
  );
}
