import Sound from 'react-native-sound';

import type { Audio, AudioPlayer } from '../audio';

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

export const audio: Audio = {
  loadPlayer: url =>
    new Promise((resolve, reject) => {
      // iOS's default category is silent while the phone is muted.
      Sound.setCategory('Playback');
      const sound = new Sound(url, undefined, (error: unknown) => {
        if (error) {
          reject(new Error('The audio did not load', { cause: error }));
        } else {
          resolve(createPlayer(sound));
        }
      });
    }),
};
