import type { Audio } from '../../src/platform/audio';

export const browserAudio: Audio = {
  async loadPlayer(url) {
    const element = new window.Audio(url);
    await new Promise((resolve, reject) => {
      element.oncanplay = resolve;
      element.onerror = () => reject(new Error('The audio did not load'));
    });
    return {
      durationSeconds: element.duration,
      play(onEnd) {
        element.onended = () => onEnd(true);
        element.onerror = () => onEnd(false);
        element.play().catch((error: Error) => {
          // A pause aborts a pending play.
          if (error.name !== 'AbortError') {
            onEnd(false);
          }
        });
      },
      pause: () => element.pause(),
      getStatus: () =>
        Promise.resolve({
          isPlaying: !element.paused,
          positionSeconds: element.currentTime,
        }),
      release() {
        element.onended = element.onerror = null;
        element.pause();
      },
    };
  },
};
