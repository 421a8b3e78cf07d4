export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each URL opened while the app runs. Returns the function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Opens an http(s), tel, sms or mailto URL in another app. Rejects if the phone has none for it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}
