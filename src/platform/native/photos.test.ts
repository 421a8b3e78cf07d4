import * as fileSystem from '@dr.pogodin/react-native-fs';
import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

/** Sets up an image of the given size whose successive JPEG encodings have `encodedSizes` bytes. */
function mockImage(width: number, height: number, encodedSizes: number[]) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: ({ compress = 1, format }: SaveOptions) => ({
      uri: `file:///cache/${compress}.${format}`,
    }),
  };
  const context = {
    release: jest.fn(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: () => image,
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  encodedSizes.forEach(size =>
    jest.mocked(fileSystem.stat).mockResolvedValueOnce({ size } as never),
  );
  return context;
}

describe('pickPhotos', () => {
  test('returns no more photos than maxCount', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    });

    expect(await photos.pickPhotos('library', 2)).toEqual({ uris: ['a', 'b'] });
  });

  test.each([
    ['android', { didCancel: true }, undefined],
    ['ios', { didCancel: true }, 'permission'],
    ['android', { errorCode: 'permission' }, 'permission'],
    ['android', { errorCode: 'camera_unavailable' }, 'unavailable'],
  ] as const)(
    'on %s the camera response %j gives the problem %s',
    async (system, response, problem) => {
      jest.replaceProperty(Platform, 'OS', system);
      jest.mocked(launchCamera).mockResolvedValue(response);

      expect(await photos.pickPhotos('camera', 1)).toEqual({
        uris: [],
        problem,
      });
    },
  );

  test('rejects any other failure', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(photos.pickPhotos('library', 1)).rejects.toThrow('others');
  });
});

describe('compressPhoto', () => {
  test.each([
    [3000, 4000, { width: 1500, height: 2000 }],
    [800, 600, { width: 800, height: 600 }],
    [9000, 1, { width: 2000, height: 1 }],
  ])('resizes %i×%i to %j', async (width, height, expectedSize) => {
    const context = mockImage(width, height, [1000]);

    await photos.compressPhoto('file:///original.jpg');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('lowers the quality until the file is within 2 MB', async () => {
    mockImage(3000, 4000, [3_000_000, 1_900_000]);

    expect(await photos.compressPhoto('file:///original.jpg')).toMatchObject({
      uri: 'file:///cache/0.6.jpeg',
      size: 1_900_000,
    });
  });

  test.each([
    [[1000], 'file:///cache/1.png'],
    [[3_000_000, 1000], 'file:///cache/0.8.jpeg'],
  ])(
    'a PNG whose encodings have %j bytes is saved as %s',
    async (sizes, uri) => {
      mockImage(800, 600, sizes);

      expect(await photos.compressPhoto('file:///page.png')).toMatchObject({
        uri,
      });
    },
  );

  test('deletes an oversized encoding and the picker’s copy', async () => {
    mockImage(3000, 4000, [3_000_000, 1000]);

    await photos.compressPhoto('file:///cache/picked.jpg');

    expect(jest.mocked(fileSystem.unlink).mock.calls.flat()).toEqual([
      'file:///cache/0.8.jpeg',
      'file:///cache/picked.jpg',
    ]);
  });

  test('keeps an original outside Android’s cache', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockImage(800, 600, [1000]);

    await photos.compressPhoto('file:///storage/DCIM/page.jpg');

    expect(fileSystem.unlink).not.toHaveBeenCalled();
  });

  test('rejects and releases the bitmap when no quality is low enough', async () => {
    const context = mockImage(3000, 4000, [9e6, 8e6, 7e6, 6e6]);

    await expect(photos.compressPhoto('file:///original.jpg')).rejects.toThrow(
      'every quality',
    );
    expect(context.release).toHaveBeenCalled();
  });
});

test('saveDraftPhoto moves the photo from the cache to the document directory', async () => {
  await photos.saveDraftPhoto('a.jpg', {
    uri: 'file:///app%20cache/1.jpg',
    name: '',
    type: '',
    size: 1,
  });

  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    'file:///app cache/1.jpg',
    '/documents/draft-photos/a.jpg',
  );
});

test.each([
  [true, 1],
  [false, 0],
])(
  'deleteDraftPhoto with exists %s unlinks %i files',
  async (isPresent, expectedCount) => {
    jest.mocked(fileSystem.unlink).mockClear();
    jest.mocked(fileSystem.exists).mockResolvedValue(isPresent);

    await photos.deleteDraftPhoto('a.jpg');

    expect(fileSystem.unlink).toHaveBeenCalledTimes(expectedCount);
  },
);
