import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getFileUrl } from '../services/generated';
import { usePlatform } from '../store/ServicesContext';

/** A signed URL lasts 15 minutes. */
const URL_REUSE_DURATION_MS = 10 * 60_000;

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
    staleTime: URL_REUSE_DURATION_MS,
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
