import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { Files } from '../files';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

export const files: Files = {
  async pickDocument() {
    try {
      const [{ uri, name, type, size }] = await pick();
      return {
        uri,
        name: name ?? 'file',
        type: type ?? 'application/octet-stream',
        size: size ?? 0,
      };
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

  async downloadFile({ url, headers, name, type }) {
    // Only the latest download is kept, because an export holds personal data.
    if (await exists(DOWNLOAD_DIRECTORY)) {
      await unlink(DOWNLOAD_DIRECTORY);
    }
    await mkdir(DOWNLOAD_DIRECTORY);
    const fileName = name.replace(/[/\\:*?"<>|#%]/g, '_');
    const toFile = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    const { statusCode, bytesWritten } = await downloadFile({
      fromUrl: url,
      toFile,
      headers,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`Download failed with status ${statusCode}`);
    }
    return {
      uri: `file://${encodeURI(toFile)}`,
      name: fileName,
      type,
      size: bytesWritten,
    };
  },

  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
