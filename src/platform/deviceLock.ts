export interface DeviceLock {
  /** Returns whether the phone can ask for a face, fingerprint or passcode. */
  isAvailable(): Promise<boolean>;
  /** Resolves to whether the user authenticated. It never rejects. */
  authenticate(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<boolean>;
}
