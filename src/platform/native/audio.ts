import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { Audio, AudioPlayer } from '../audio';
import { files } from './files';

function createPlayer(sound: Sound): AudioPlayer {
  return {
    durationSeconds: sound.getDuration(),
    play: onEnd => sound.play(onEnd),
    pause: () => sound.pause(),
    getStatus: () =>
      new Promise(resolve =>
        sound.getCurrentTime((positionSeconds, isPlaying) =>
          resolve({ positionSeconds, isPlaying }),
        ),
      ),
    release: () => sound.release(),
  };
}

function openSound(uri: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(uri, undefined, (error: unknown) => {
      if (error) {
        reject(new Error('The audio did not load', { cause: error }));
      } else {
        resolve(sound);
      }
    });
  });
}

export const audio: Audio = {
  async loadPlayer(url) {
    // On iOS the library downloads synchronously, on the queue that every API request needs.
    const { uri } =
      Platform.OS === 'ios'
        ? await files.downloadFile({
            url,
            name: 'audio.mp3',
            type: 'audio/mpeg',
          })
        : { uri: url };
    // iOS's default category is silent while the phone is muted.
    Sound.setCategory('Playback');
    return createPlayer(await openSound(uri));
  },
};
