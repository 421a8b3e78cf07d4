import {
  downloadFile,
  type DownloadResultT,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import { createDownloadError } from '../downloadError';
import type { DownloadRequest, Files } from '../files';
import { createTemporaryFile } from './temporaryFiles';

const CONNECTION_TIMEOUT_MS = 15_000;
/** The server may take 30 s to write an export before it sends the first byte. */
const READ_TIMEOUT_MS = 45_000;
/** No upload accepts a larger file, so its caller needs only the size. */
const MAX_COPY_BYTES = 50 * 1024 * 1024;

/**
 * The picker's URI cannot be uploaded: access to it is temporary, and Android's networking takes the
 * length from `InputStream.available`, which is wrong for a file that a cloud provider streams.
 */
async function copyPickedFile(uri: string, path: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not read the picked file');
  }
  await moveFile(decodeURI(copy.localUri), path);
}

async function saveResponse(
  { url, headers }: DownloadRequest,
  path: string,
): Promise<void> {
  const result = await new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // When iOS could resume an interrupted download, it calls this and never settles the promise.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject);
  });
  if (result.statusCode !== 200) {
    throw createDownloadError(result.statusCode, result.body);
  }
  const responseHeaders = new Headers(result.headers);
  const expectedSize = Number(responseHeaders.get('Content-Length'));
  if (
    !responseHeaders.has('Content-Encoding') &&
    result.bytesWritten < expectedSize
  ) {
    throw new Error(
      `The download ended after ${result.bytesWritten} of ${expectedSize} bytes`,
    );
  }
}

export const files: Files = {
  async pickDocument() {
    try {
      const [{ uri, name, type, size }] = await pick();
      const file = {
        uri,
        name: name ?? 'file',
        type: type ?? 'application/octet-stream',
        size: size ?? 0,
      };
      return file.size > MAX_COPY_BYTES
        ? file
        : await createTemporaryFile(file, path => copyPickedFile(uri, path));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return undefined;
      }
      throw error;
    }
  },

  // React Native's FormData streams an object of this shape from disk.
  createFormPart: ({ uri, name, type }) =>
    Promise.resolve({ uri, name, type } as unknown as Blob),

  downloadFile: request =>
    createTemporaryFile(request, path => saveResponse(request, path)),

  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
