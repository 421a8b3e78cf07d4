import type { Platform } from '../platform';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 60_000;

type Lifecycle = Pick<Platform, 'appState' | 'isOnline'>;

export function isInForeground({ appState }: Lifecycle): boolean {
  return appState.get() !== 'background';
}

/**
 * Calls `listener` when the app returns from the background, and when it reconnects in the
 * foreground. Returns the function that unsubscribes.
 */
export function subscribeToResume(
  platform: Lifecycle,
  listener: () => void,
): () => void {
  let wasInForeground = isInForeground(platform);
  const unsubscribeAppState = platform.appState.subscribe(() => {
    const hasReturned = !wasInForeground && isInForeground(platform);
    wasInForeground = isInForeground(platform);
    if (hasReturned) {
      listener();
    }
  });
  const unsubscribeConnectivity = platform.isOnline.subscribe(() => {
    if (platform.isOnline.get() && isInForeground(platform)) {
      listener();
    }
  });
  return () => {
    unsubscribeAppState();
    unsubscribeConnectivity();
  };
}

/**
 * Runs `task` now and on each resume. While it resolves to false it is retried in the foreground,
 * with backoff. Returns the function that stops it.
 */
export function runOnEachResume(
  platform: Lifecycle,
  task: () => Promise<boolean>,
): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(retryDelayMs = MIN_RETRY_DELAY_MS) {
    const isComplete = await task();
    clearTimeout(retryTimer);
    if (!isComplete && !isStopped && isInForeground(platform)) {
      const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void runTask(nextDelayMs), retryDelayMs);
    }
  }

  void runTask();
  const unsubscribe = subscribeToResume(platform, () => void runTask());
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
