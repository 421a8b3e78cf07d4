import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { audio } from './audio';

let mockLoadError: object | null = null;
let mockOpenedUri: string;

jest.mock('./files', () => ({
  files: { downloadFile: () => Promise.resolve({ uri: 'file:///audio.mp3' }) },
}));
jest.mock(
  'react-native-sound',
  () =>
    class {
      static setCategory = jest.fn();
      constructor(uri: string, _base: never, onLoad: (error: unknown) => void) {
        mockOpenedUri = uri;
        void Promise.resolve(mockLoadError).then(onLoad);
      }
      getDuration = () => 12;
      getCurrentTime = (onStatus: (...status: unknown[]) => void) =>
        onStatus(3, false);
    },
);

beforeEach(() => {
  mockLoadError = null;
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'file:///audio.mp3'],
  ['android', 'http://localhost/verse.mp3'],
] as const)('on %s the player opens %s', async (system, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', system);

  await audio.loadPlayer('http://localhost/verse.mp3');

  expect(mockOpenedUri).toBe(expectedUri);
});

test('plays although the phone is muted', async () => {
  await audio.loadPlayer('http://localhost/verse.mp3');

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback');
});

test('reports the native player’s own status', async () => {
  const player = await audio.loadPlayer('http://localhost/verse.mp3');

  expect(await player.getStatus()).toEqual({
    positionSeconds: 3,
    isPlaying: false,
  });
});

test('rejects when the native player cannot load the URL', async () => {
  mockLoadError = { what: 1, extra: -1004 };

  await expect(audio.loadPlayer('http://localhost/verse.mp3')).rejects.toThrow(
    'The audio did not load',
  );
});
