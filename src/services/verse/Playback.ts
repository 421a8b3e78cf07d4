import type { Audio, AudioPlayer } from '../../platform/audio';
import { createObservable } from '../../utils/observable';

const LOAD_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 200;

export interface PlaybackState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionSeconds: number;
  /** 0 until the audio is loaded. */
  durationSeconds: number;
}

const IDLE_STATE: PlaybackState = {
  status: 'idle',
  positionSeconds: 0,
  durationSeconds: 0,
};

/** Loads, plays and pauses one audio file, and reports its progress. */
export class Playback {
  readonly state = createObservable(IDLE_STATE);
  private player?: AudioPlayer;
  private timer?: ReturnType<typeof setTimeout>;
  private stopCount = 0;

  constructor(private readonly audio: Audio) {}

  /** Loads and plays `url`, cancels that load, pauses or resumes, depending on the status. */
  toggle(url: string): void {
    const state = this.state.get();
    if (state.status === 'loading') {
      this.stop();
    } else if (!this.player) {
      void this.loadAndPlay(url);
    } else if (state.status === 'playing') {
      this.player.pause();
      this.state.set({ ...state, status: 'paused' });
    } else {
      this.startPlayer(this.player);
    }
  }

  stop(status: 'idle' | 'failed' = 'idle'): void {
    this.stopCount += 1;
    clearTimeout(this.timer);
    this.player?.release();
    this.player = undefined;
    this.state.set({ ...IDLE_STATE, status });
  }

  private async loadAndPlay(url: string): Promise<void> {
    const initialStopCount = this.stopCount;
    this.state.set({ ...IDLE_STATE, status: 'loading' });
    this.timer = setTimeout(() => this.stop('failed'), LOAD_TIMEOUT_MS);
    const player = await this.audio.loadPlayer(url).catch(() => undefined);
    if (this.stopCount !== initialStopCount) {
      player?.release();
    } else if (player) {
      clearTimeout(this.timer);
      this.player = player;
      this.startPlayer(player);
      await this.pollStatus(player);
    } else {
      this.stop('failed');
    }
  }

  private startPlayer(player: AudioPlayer): void {
    this.state.set({ ...this.state.get(), status: 'playing' });
    player.play(hasSucceeded => this.stop(hasSucceeded ? 'idle' : 'failed'));
  }

  /** Continues during a pause, because the phone may resume by itself after a call. */
  private async pollStatus(player: AudioPlayer): Promise<void> {
    const initialState = this.state.get();
    const { isPlaying, positionSeconds } = await player.getStatus();
    if (this.player !== player) {
      return;
    }
    if (this.state.get() === initialState) {
      this.state.set({
        status: isPlaying ? 'playing' : 'paused',
        positionSeconds,
        durationSeconds: player.durationSeconds,
      });
    }
    this.timer = setTimeout(
      () => void this.pollStatus(player),
      POLL_INTERVAL_MS,
    );
  }
}
