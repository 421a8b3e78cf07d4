import axios from 'axios';

import { createFakeFiles } from '../../dev/fakes/files';
import { configureApiClient } from './apiClient';
import { readImportFile } from './generated';
import { buildUploadOptions } from './uploads';

// axios reads these globals when it loads, and Jest's environment does not have the phone's.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    XMLHttpRequest: jest.fn(),
    FormData: jest.requireActual<{ default: unknown }>(
      'react-native/Libraries/Network/FormData',
    ).default,
  });
  return jest.requireActual<object>('axios');
});

const part = { uri: 'file:///cache/a.csv', name: 'a.csv', type: 'text/csv' };

/** Returns what axios passes to the phone's XMLHttpRequest for an upload of `part`. */
async function captureUpload() {
  const request = {
    timeout: 0,
    open: jest.fn(),
    send: jest.fn<void, [{ getParts: () => unknown }]>(),
    setRequestHeader: jest.fn(),
  };
  jest.mocked(XMLHttpRequest).mockReturnValue(request as never);
  configureApiClient(
    { apiBaseUrl: 'http://localhost', httpAdapter: axios.getAdapter('xhr') },
    jest.fn(),
  );
  const files = {
    ...createFakeFiles(),
    createFormPart: () => Promise.resolve(part as unknown as Blob),
  };
  void readImportFile(await buildUploadOptions(files, { ...part, size: 1 }));
  await jest.advanceTimersByTimeAsync(0);
  return request;
}

test('the file reaches the network layer as a part with its URI', async () => {
  const { send } = await captureUpload();

  expect(send.mock.lastCall?.[0].getParts()).toMatchObject([
    { ...part, fieldName: 'file' },
  ]);
});

test('Content-Type is left to the network layer, which adds the boundary', async () => {
  const { setRequestHeader } = await captureUpload();

  expect(setRequestHeader.mock.calls).toEqual([['Accept', expect.anything()]]);
});

test('an upload may take minutes', async () => {
  expect((await captureUpload()).timeout).toBe(600_000);
});
