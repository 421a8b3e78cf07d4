import { useState } from 'react';

import type { CameraProblem, PhotoSource } from '../platform/photos';
import { usePlatform } from '../store/ServicesContext';
import type { PhotoReference } from './useMedia';

export type PhotoProblem = CameraProblem | 'unreadable';

/** Picks photos, and passes each to `onAdd` once it is compressed and saved on the phone. */
export function usePhotoPicker(onAdd: (photo: PhotoReference) => void) {
  const { photos, device } = usePlatform();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();
  const reportFailure = () => setProblem('unreadable');

  async function addPhoto(uri: string) {
    const name = `${device.createUuid()}.jpg`;
    await photos.saveDraftPhoto(name, await photos.compressPhoto(uri));
    onAdd({ storage: 'draft', id: name });
  }

  async function pickPhotos(source: PhotoSource, maxCount: number) {
    const selection = await photos.pickPhotos(source, maxCount);
    setProblem(selection.problem);
    setIsBusy(true);
    for (const uri of selection.uris) {
      await addPhoto(uri).catch(reportFailure);
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    problem,
    openPicker: (source: PhotoSource, maxCount: number) =>
      void pickPhotos(source, maxCount).catch(reportFailure),
  };
}
