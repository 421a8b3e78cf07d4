import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { type Homework, uploadPhoto } from '../services/generated';
import { vLongText } from '../services/generated/valibot.gen';
import { usePlatform } from '../store/ServicesContext';
import { useToast } from '../store/ToastContext';
import { useFormSubmission } from './useFormSubmission';
import { useHomeworkMutations } from './useHomework';
import { createServerPhoto, type PhotoReference } from './useMedia';
import { useSubmissionDraft, vSubmissionDraft } from './useSubmissionDraft';
import { useUpload } from './useUpload';

const vSubmissionForm = v.pipe(
  v.object({ ...vSubmissionDraft.entries, text: vLongText }),
  v.forward(
    v.check(
      ({ text, photos }) => text.trim() !== '' || photos.length > 0,
      () => t('homework.handIn.nothingAdded'),
    ),
    ['text'],
  ),
);

/** The submission form. Each change is stored at once, because Android may end the app while the camera is open. */
export function useSubmissionForm(homework: Homework, onSubmitted: () => void) {
  const platform = usePlatform();
  const showToast = useToast();
  const draft = useSubmissionDraft(homework.id);
  const uploadOnce = useUpload(uploadPhoto);
  const { submitHomework } = useHomeworkMutations();
  const [uploadFraction, setUploadFraction] = useState(0);
  const [defaultValues] = useState(
    () =>
      draft.readDraft() ?? {
        text: homework.submission?.text ?? '',
        photos: homework.submission?.photoKeys.map(createServerPhoto) ?? [],
      },
  );
  const form = useForm({
    resolver: valibotResolver(vSubmissionForm),
    defaultValues,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          try {
            draft.saveDraft(values);
          } catch {
            showToast(t('homework.handIn.draftNotSaved'), 'danger');
          }
        },
      }),
    [form, draft, showToast],
  );

  async function uploadPhotos(photos: PhotoReference[]): Promise<string[]> {
    const photoKeys: string[] = [];
    for (const [index, { storage, id }] of photos.entries()) {
      const showProgress = (fraction: number) =>
        setUploadFraction((index + fraction) / photos.length);
      photoKeys.push(
        storage === 'server'
          ? id
          : await uploadOnce(
              id,
              await platform.photos.readDraftPhoto(id),
              showProgress,
            ),
      );
    }
    return photoKeys;
  }

  const submission = useFormSubmission(form, async ({ text, photos }) => {
    const photoKeys = await uploadPhotos(photos);
    await submitHomework({
      path: { homeworkId: homework.id },
      body: { text, photoKeys },
    });
    draft.deleteDraft();
    showToast(t('homework.handIn.done'));
    onSubmitted();
  });

  function addPhoto(photo: PhotoReference) {
    form.setValue('photos', [...form.getValues('photos'), photo]);
    form.clearErrors('text');
  }

  function removePhoto(photo: PhotoReference) {
    form.setValue(
      'photos',
      form.getValues('photos').filter(({ id }) => id !== photo.id),
    );
    draft.deletePhotoCopy(photo);
  }

  return {
    ...submission,
    control: form.control,
    uploadFraction,
    addPhoto,
    removePhoto,
  };
}
