import { useCallback, useEffect } from 'react';

import { subscribeToResume } from '../services/appLifecycle';
import { prefetchOfflineData } from '../services/cache/prefetch';
import { useServices } from '../store/ServicesContext';

/**
 * Returns a function that refreshes the account, the clock offset and every membership's offline
 * data. It never rejects: the cache keeps what it had, and each screen reports its own request.
 */
export function useRefreshOfflineData(): () => Promise<void> {
  const { auth, cache } = useServices();
  return useCallback(async () => {
    await Promise.allSettled([auth.refreshAccount()]);
    const memberships = auth.getSignedInState()?.account.memberships ?? [];
    await Promise.allSettled(
      memberships.map(membership => prefetchOfflineData(cache, membership)),
    );
  }, [auth, cache]);
}

/** Refreshes the offline data on mount, on return to the foreground and on reconnection. */
export function useAutomaticOfflineRefresh(): void {
  const { platform } = useServices();
  const refreshOfflineData = useRefreshOfflineData();
  useEffect(() => {
    void refreshOfflineData();
    return subscribeToResume(platform, () => void refreshOfflineData());
  }, [platform, refreshOfflineData]);
}
