import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { type PhotoReference } from '../../hooks/useMedia';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import type { Homework } from '../../services/generated';
import { useConfirm } from '../../store/ConfirmContext';
import { Banner } from '../common/Banner';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { ScreenBody } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { UploadProgress } from '../media/UploadProgress';
import { DiscardDraftButton } from './DiscardDraftButton';
import { InstructionsCard } from './InstructionsCard';
import { PhotoField } from './PhotoField';
import { useDueState } from './useDueState';

interface SubmissionFormProps {
  homework: Homework;
  /** Called once the draft is submitted or discarded. */
  onClose: () => void;
}

export function SubmissionForm({ homework, onClose }: SubmissionFormProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { isPast } = useDueState(homework.dueAt);
  const form = useSubmissionForm(homework, onClose);
  const { control, submit, isSubmitting } = form;
  const photos = useWatch({ control, name: 'photos' });
  const picker = usePhotoPicker(form.addPhoto);
  // Leaving waits until each picked photo is in the stored draft.
  useDiscardGuard({
    isDirty: false,
    isSubmitting: picker.isBusy,
    isSent: true,
  });

  async function confirmPhotoRemoval(photo: PhotoReference) {
    const isConfirmed = await requestConfirmation({
      icon: 'image-remove-outline',
      title: t('homework.photos.removeTitle'),
      message: t('homework.photos.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.removePhoto(photo);
    }
  }

  return (
    <ScreenBody
      actionBar={
        <>
          {isSubmitting && photos.length > 0 && (
            <UploadProgress fraction={form.uploadFraction} />
          )}
          <SubmitButton
            icon="send-outline"
            label={t('homework.handIn.action')}
            isBusy={isSubmitting}
            isDisabled={picker.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <ErrorBanner
        error={form.error}
        retryMessage={t('homework.handIn.draftKept')}
        onRetry={submit}
      />
      <ScrollBody>
        <InstructionsCard homework={homework} />
        {isPast && (
          <Banner
            isInset
            tone="warning"
            icon="clock-alert-outline"
            title={t('homework.handIn.willBeLate')}
          />
        )}
        <FormTextField
          control={control}
          name="text"
          label={t('homework.handIn.answer')}
          multiline
          readOnly={isSubmitting}
        />
        {(homework.allowPhoto || photos.length > 0) && (
          <PhotoField
            photos={photos}
            picker={homework.allowPhoto && !isSubmitting ? picker : undefined}
            onRemove={
              isSubmitting
                ? undefined
                : photo => void confirmPhotoRemoval(photo)
            }
          />
        )}
        {homework.submission && !isSubmitting && (
          <DiscardDraftButton homeworkId={homework.id} onDiscarded={onClose} />
        )}
      </ScrollBody>
    </ScreenBody>
  );
}
