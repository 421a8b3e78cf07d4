import * as fileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { getRefusal } from '../../services/apiErrors';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(() => []),
  stat: () => ({ size: 10 }),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(() => [
    { status: 'success', localUri: 'file:///cache/copy/picked' },
  ]),
  pick: jest.fn(() => [
    { uri: 'content://drive/7', name: 'Hold 3/4.csv', type: null, size: null },
  ]),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'new' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { downloadFile, moveFile, readDir, unlink } = jest.mocked(fileSystem);
const request = {
  url: 'http://localhost/file',
  name: 'a.csv',
  type: 'text/csv',
};

function answerDownload(result: Partial<fileSystem.DownloadResultT>) {
  downloadFile.mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({
      jobId: 1,
      statusCode: 200,
      bytesWritten: 10,
      ...result,
    }),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  answerDownload({ headers: { 'Content-Length': '10' } });
});

describe('pickDocument', () => {
  test('returns a cached copy of a content URI, with its measured size', async () => {
    expect(await files.pickDocument()).toEqual({
      uri: 'file:///cache/files/new/Hold%203_4.csv',
      name: 'Hold 3/4.csv',
      type: 'application/octet-stream',
      size: 10,
    });
    expect(moveFile).toHaveBeenCalledWith(
      'file:///cache/copy/picked',
      '/cache/files/new/Hold 3_4.csv',
    );
  });

  test('does not copy a file that is too large for any upload', async () => {
    jest.mocked(pick).mockResolvedValueOnce([{ size: 2e9 }] as never);

    expect(await files.pickDocument()).toMatchObject({ size: 2e9 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('resolves to undefined on cancel', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await files.pickDocument()).toBeUndefined();
  });

  test('rejects if the provider cannot supply the file', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([
        { status: 'error', sourceUri: '', copyError: 'offline' },
      ]);

    await expect(files.pickDocument()).rejects.toThrow('keepLocalCopy');
  });
});

describe('downloadFile', () => {
  test.each([
    ['../../a #1?.pdf', '__.._a _1_.pdf'],
    ['..', '_'],
    ['', 'file'],
    [`${'😀'.repeat(200)}.pdf`, `${'😀'.repeat(60)}.pdf`],
  ])('gives name %# a safe path in the cache', async (name, expected) => {
    const { uri } = await files.downloadFile({ ...request, name });

    expect(decodeURI(uri)).toBe(`file:///cache/files/new/${expected}`);
  });

  test('rejects with the server’s refusal', async () => {
    const body = { code: 'forbidden', message: '' };
    answerDownload({ statusCode: 403, body: JSON.stringify(body) });

    const refusal = await files.downloadFile(request).catch(getRefusal);

    expect(refusal).toEqual({ ...body, status: 403 });
  });

  test('rejects an error response that is not JSON', async () => {
    answerDownload({ statusCode: 502, body: '<html>' });

    await expect(files.downloadFile(request)).rejects.toThrow('status 502');
  });

  test('rejects and deletes a truncated file', async () => {
    answerDownload({ headers: { 'content-length': '11' } });

    await expect(files.downloadFile(request)).rejects.toThrow('10 of 11');
    expect(unlink).toHaveBeenCalledWith('/cache/files/new');
  });

  test('does not compare the size with the length of a compressed response', async () => {
    answerDownload({
      headers: { 'Content-Length': '30', 'Content-Encoding': 'gzip' },
    });

    expect(await files.downloadFile(request)).toMatchObject({ size: 10 });
  });

  test('rejects when iOS reports an interruption only as resumable', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      resumable?.({ jobId: 1 });
      return { jobId: 1, promise: new Promise(() => undefined) };
    });

    await expect(files.downloadFile(request)).rejects.toThrow('interrupted');
  });

  test('waits longer than the server may take to write an export', async () => {
    await files.downloadFile(request);

    expect(downloadFile.mock.lastCall?.[0].readTimeout).toBeGreaterThan(30_000);
  });

  test('deletes only the files that are over a day old', async () => {
    readDir.mockResolvedValueOnce(
      [23, 25].map(ageHours => ({
        path: `/cache/files/${ageHours}`,
        mtime: new Date(Date.now() - ageHours * 3_600_000),
      })) as fileSystem.ReadDirResItemT[],
    );

    await files.downloadFile(request);

    expect(unlink.mock.calls).toEqual([['/cache/files/25']]);
  });
});

test('shareFile does not treat a dismissed share sheet as a failure', async () => {
  await files.shareFile(await files.downloadFile(request));

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/files/new/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
