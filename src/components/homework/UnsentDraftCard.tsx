import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmissionDraft } from '../../hooks/useSubmissionDraft';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { PhotoGrid } from '../media/PhotoGrid';
import { DiscardDraftButton } from './DiscardDraftButton';

/** The changes, if any, that a learner had not sent when the teacher returned their work. */
export function UnsentDraftCard({ homeworkId }: { homeworkId: string }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(useSubmissionDraft(homeworkId).readDraft);
  if (!draft || (!draft.text && draft.photos.length === 0)) {
    return null;
  }
  return (
    <Card>
      <CardHeader
        title={t('homework.handIn.unsent')}
        subtitle={t('homework.errors.submission_returned')}
        leading={<IconBox icon="pencil-off-outline" tone="warning" />}
      />
      {!!draft.text && <AppText selectable>{draft.text}</AppText>}
      {draft.photos.length > 0 && <PhotoGrid photos={draft.photos} />}
      <DiscardDraftButton
        homeworkId={homeworkId}
        onDiscarded={() => setDraft(undefined)}
      />
    </Card>
  );
}
