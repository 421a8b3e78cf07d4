import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import type { Homework } from '../../services/generated';
import { useConfirm } from '../../store/ConfirmContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { ScreenBody } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { UploadProgress } from '../media/UploadProgress';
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

  async function discardChanges() {
    const isConfirmed = await requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discardChanges.title'),
      message: t('homework.handIn.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.deleteDraft();
      onClose();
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
            onRemove={isSubmitting ? undefined : form.removePhoto}
          />
        )}
        {homework.submission && !isSubmitting && (
          <Button
            variant="secondary"
            label={t('homework.handIn.discard')}
            onPress={() => void discardChanges()}
          />
        )}
      </ScrollBody>
    </ScreenBody>
  );
}
