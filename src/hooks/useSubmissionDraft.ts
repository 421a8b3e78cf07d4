import { useMemo } from 'react';
import * as v from 'valibot';

import { usePlatform } from '../store/ServicesContext';
import type { PhotoReference } from './useMedia';
import { useStoredDraft } from './useStoredDraft';

export const vSubmissionDraft = v.object({
  text: v.string(),
  photos: v.array(
    v.object({ storage: v.picklist(['server', 'draft']), id: v.string() }),
  ),
});

/** Keeps a learner's unsent work. Deleting the draft also deletes its photos from the phone. */
export function useSubmissionDraft(homeworkId: string) {
  const { photos } = usePlatform();
  const storedDraft = useStoredDraft(
    `submission/${homeworkId}`,
    vSubmissionDraft,
  );
  return useMemo(() => {
    function deletePhotoCopy({ storage, id }: PhotoReference) {
      if (storage === 'draft') {
        void photos.deleteDraftPhoto(id);
      }
    }
    function deleteDraft() {
      storedDraft.readDraft()?.photos.forEach(deletePhotoCopy);
      storedDraft.deleteDraft();
    }
    return { ...storedDraft, deleteDraft, deletePhotoCopy };
  }, [photos, storedDraft]);
}
