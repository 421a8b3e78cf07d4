import type { Platform } from '../platform';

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
