import type { AudioPlayer } from '../../src/platform/audio';

/** Set `positionSeconds` or `isPlaying`, or call `onEnd`, to act as the phone. */
class FakeAudioPlayer implements AudioPlayer {
  readonly durationSeconds = 10;
  positionSeconds = 0;
  isPlaying = false;
  isReleased = false;
  onEnd?: (hasSucceeded: boolean) => void;

  play(onEnd: (hasSucceeded: boolean) => void) {
    this.isPlaying = true;
    this.onEnd = onEnd;
  }

  pause() {
    this.isPlaying = false;
  }

  getStatus() {
    const { isPlaying, positionSeconds } = this;
    return Promise.resolve({ isPlaying, positionSeconds });
  }

  release() {
    this.isPlaying = false;
    this.isReleased = true;
  }
}

export function createFakeAudio() {
  const player = new FakeAudioPlayer();
  const loadPlayer = jest.fn<Promise<AudioPlayer>, [url: string]>(() =>
    Promise.resolve(player),
  );
  return { player, loadPlayer };
}
