export interface Device {
  /** Returns an identifier that is stable for this installation. */
  getId(): Promise<string>;
  /** Returns the ISO 639-1 codes of the user's languages, most preferred first. */
  listLanguageCodes(): string[];
  createUuid(): string;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
