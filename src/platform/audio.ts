interface AudioStatus {
  /** The phone can change this itself, as for a call. */
  isPlaying: boolean;
  positionSeconds: number;
}

export interface AudioPlayer {
  durationSeconds: number;
  /** Starts or resumes. `onEnd` is called when the audio finishes or fails, and not for a pause. */
  play(onEnd: (hasSucceeded: boolean) => void): void;
  pause(): void;
  getStatus(): Promise<AudioStatus>;
  /** Stops the audio. The player cannot be used afterwards. */
  release(): void;
}

export interface Audio {
  /** Rejects if `url` cannot be fetched or decoded. */
  loadPlayer(url: string): Promise<AudioPlayer>;
}
