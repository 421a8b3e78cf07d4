export interface DeviceLock {
  /** Resolves to whether the phone can ask for a face, fingerprint or passcode. It never rejects. */
  isAvailable(): Promise<boolean>;
  /** Resolves to whether the user authenticated. It never rejects. */
  authenticate(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<boolean>;
  /** Reads a clock that the user cannot set, and that keeps running while the phone sleeps. */
  getUptimeMs(): number;
  /** Blanks the app switcher's picture on Android, which takes it before the app can draw a cover. */
  setSnapshotHidden(isHidden: boolean): void;
}
