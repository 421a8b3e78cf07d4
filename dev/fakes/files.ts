import type { Files } from '../../src/platform/files';

export function createFakeFiles() {
  const files: Files = {
    pickDocument: jest.fn(() => Promise.resolve(undefined)),
    createFormPart: ({ name }) => Promise.resolve(new Blob([name])),
    downloadFile: jest.fn(({ name, type }) =>
      Promise.resolve({ uri: `file:///${name}`, name, type, size: 1 }),
    ),
    shareFile: jest.fn(() => Promise.resolve()),
    shareText: jest.fn(() => Promise.resolve()),
  };
  return jest.mocked(files);
}
