import type { AxiosProgressEvent } from 'axios';

import type { Files, LocalFile } from '../platform/files';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/**
 * Returns the options of a generated call whose multipart body has one part, named `file`. The
 * generated serializer would turn React Native's file object into JSON text.
 */
export async function buildUploadOptions(
  files: Files,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
) {
  const part = await files.createFormPart(file);
  const formData = new FormData();
  formData.append('file', part);
  return {
    body: { file: part },
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) =>
      onProgress?.(progress),
  };
}
