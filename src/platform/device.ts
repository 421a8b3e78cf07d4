export interface Device {
  /** Returns an identifier that is stable for this installation. */
  getId(): Promise<string>;
  /** Returns the ISO 639-1 codes of the user's languages, most preferred first. */
  listLanguageCodes(): string[];
  createUuid(): string;
  /** "1.2.0 (34)". */
  getAppVersion(): string;
  /** Sets the appearance of the phone's own pickers, keyboard and system bars within the app. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
