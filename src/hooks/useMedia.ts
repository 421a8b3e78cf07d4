import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalFile } from '../platform/files';
import {
  getFileUrl,
  type uploadFile,
  type uploadPhoto,
} from '../services/generated';
import { buildUploadOptions } from '../services/uploads';
import { usePlatform } from '../store/ServicesContext';

/** A photo on the server, where `id` is its file key, or of a draft, where `id` is its name on the phone. */
export interface PhotoReference {
  storage: 'server' | 'draft';
  id: string;
}

export function createServerPhoto(fileKey: string): PhotoReference {
  return { storage: 'server', id: fileKey };
}

export async function fetchSignedUrl(key: string): Promise<string> {
  return (await getFileUrl({ path: { key } })).data.url;
}

/** Returns a photo's URI as a query, which also fails once `reportLoadError` is called for that URI. */
export function usePhotoUri({ storage, id }: PhotoReference) {
  const { photos } = usePlatform();
  const [failedUpdateTime, setFailedUpdateTime] = useState<number>();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: [{ _id: 'photoUri', storage, id }],
    queryFn: async () =>
      storage === 'server'
        ? fetchSignedUrl(id)
        : (await photos.readDraftPhoto(id)).uri,
    gcTime: 0,
  });
  const hasLoadFailed = failedUpdateTime === dataUpdatedAt;
  return {
    data: hasLoadFailed ? undefined : data,
    error: hasLoadFailed ? new Error(`Photo ${id} did not load`) : error,
    refetch,
    reportLoadError: () => setFailedUpdateTime(dataUpdatedAt),
  };
}

/** Returns a function that uploads a file and resolves to its key. A retry with the same `id` reuses the key. */
export function useUpload(operation: typeof uploadFile | typeof uploadPhoto) {
  const { files } = usePlatform();
  const [keysById] = useState(() => new Map<string, string>());
  return async (
    id: string,
    file: LocalFile,
    onProgress: (fraction: number) => void,
  ): Promise<string> => {
    const key =
      keysById.get(id) ??
      (await operation(await buildUploadOptions(files, file, onProgress))).data
        .key;
    keysById.set(id, key);
    onProgress(1);
    return key;
  };
}
