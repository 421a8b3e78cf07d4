import Sound from 'react-native-sound';

import { audio } from './audio';

let mockLoadError: object | null = null;

jest.mock(
  'react-native-sound',
  () =>
    class {
      static setCategory = jest.fn();
      constructor(
        _url: string,
        _base: never,
        onLoad: (error: unknown) => void,
      ) {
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
