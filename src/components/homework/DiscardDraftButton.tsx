import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useSubmissionDraft } from '../../hooks/useSubmissionDraft';
import { Button } from '../common/Button';

interface DiscardDraftProps {
  homeworkId: string;
  onDiscarded: () => void;
}

/** Deletes the changes to work that is already submitted. */
export function DiscardDraftButton({
  homeworkId,
  onDiscarded,
}: DiscardDraftProps) {
  const { t } = useTranslation();
  const draft = useSubmissionDraft(homeworkId);
  const confirmDiscard = useConfirmDiscard(t('homework.handIn.discardMessage'));

  function discardDraft() {
    draft.deleteDraft();
    onDiscarded();
  }

  return (
    <Button
      variant="secondary"
      label={t('homework.handIn.discard')}
      onPress={() => confirmDiscard(discardDraft)}
    />
  );
}
