import { createDownloadError } from '../../src/platform/downloadError';
import type { Files, LocalFile } from '../../src/platform/files';

/** Opens the browser's file chooser. Resolves to no files if the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

function describeBlob(blob: Blob, name: string): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    type: blob.type || 'application/octet-stream',
    size: blob.size,
  };
}

/** Sharing a file downloads it. Shared text is logged, and kept in localStorage as `device.sharedText`. */
export const browserFiles: Files = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file && describeBlob(file, file.name);
  },
  async createFormPart({ uri, name, type }) {
    return new File([await (await fetch(uri)).blob()], name, { type });
  },
  async downloadFile({ url, headers, name }) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) {
      throw createDownloadError(response.status, await response.text());
    }
    return describeBlob(await response.blob(), name);
  },
  shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
    return Promise.resolve();
  },
  shareText(text) {
    console.info('Shared text:', text);
    localStorage.setItem('device.sharedText', text);
    return Promise.resolve();
  },
};
