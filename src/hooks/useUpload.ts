import { useState } from 'react';

import type { LocalFile } from '../platform/files';
import { type uploadFile, type uploadPhoto } from '../services/generated';
import { buildUploadOptions } from '../services/uploads';
import { usePlatform } from '../store/ServicesContext';

/** The server deletes an upload that is not attached within a day. */
const KEY_REUSE_DURATION_MS = 60 * 60_000;

/** Returns a function that uploads a file and resolves to its key. A retry with the same `id` reuses the key. */
export function useUpload(operation: typeof uploadFile | typeof uploadPhoto) {
  const { files } = usePlatform();
  const [uploadsById] = useState(
    () => new Map<string, { key: string; expiresAt: number }>(),
  );
  return async (
    id: string,
    file: LocalFile,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<string> => {
    let upload = uploadsById.get(id);
    if (!upload || upload.expiresAt < Date.now()) {
      onProgress(0);
      const { data } = await operation({
        ...(await buildUploadOptions(files, file, onProgress)),
        signal,
      });
      upload = { key: data.key, expiresAt: Date.now() + KEY_REUSE_DURATION_MS };
      uploadsById.set(id, upload);
    }
    onProgress(1);
    return upload.key;
  };
}
