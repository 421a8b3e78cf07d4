import { createFakeAudio } from '../../../dev/fakes/audio';
import { Playback } from './Playback';

const AUDIO_URL = 'http://localhost/recitation.mp3';

function createPlayback() {
  const audio = createFakeAudio();
  const playback = new Playback(audio);
  async function togglePlayback() {
    playback.toggle(AUDIO_URL);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...audio, playback, togglePlayback };
}

test('reports the position while it plays', async () => {
  const { playback, player, togglePlayback } = createPlayback();
  await togglePlayback();

  player.positionSeconds = 4;
  await jest.advanceTimersByTimeAsync(200);

  expect(playback.state.get()).toEqual({
    status: 'playing',
    positionSeconds: 4,
    durationSeconds: 10,
  });
});

test('resumes after a pause without loading again', async () => {
  const { player, loadPlayer, togglePlayback } = createPlayback();
  await togglePlayback();
  await togglePlayback();
  expect(player.isPlaying).toBe(false);

  await togglePlayback();

  expect(player.isPlaying).toBe(true);
  expect(loadPlayer).toHaveBeenCalledTimes(1);
});

test('follows a pause made by the phone', async () => {
  const { playback, player, togglePlayback } = createPlayback();
  await togglePlayback();

  player.isPlaying = false;
  await jest.advanceTimersByTimeAsync(200);

  expect(playback.state.get().status).toBe('paused');
});

test.each([
  [true, 'idle'],
  [false, 'failed'],
])(
  'onEnd(%s) releases the player and is %s',
  async (hasSucceeded, expected) => {
    const { playback, player, togglePlayback } = createPlayback();
    await togglePlayback();

    player.onEnd?.(hasSucceeded);

    expect(player.isReleased).toBe(true);
    expect(playback.state.get().status).toBe(expected);
  },
);

test('audio that loads after a stop is released and never played', async () => {
  const { playback, player } = createPlayback();
  playback.toggle(AUDIO_URL);

  playback.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.onEnd).toBeUndefined();
  expect(player.isReleased).toBe(true);
});

test('a load that never finishes fails after 20 s', async () => {
  const { playback, loadPlayer, togglePlayback } = createPlayback();
  loadPlayer.mockReturnValue(new Promise(() => undefined));
  await togglePlayback();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(playback.state.get().status).toBe('failed');
});
