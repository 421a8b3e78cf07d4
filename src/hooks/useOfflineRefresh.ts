import { useCallback, useEffect } from 'react';

import { isTransientError } from '../services/apiErrors';
import { runOnEachResume } from '../services/appLifecycle';
import { prefetchOfflineData } from '../services/cache/prefetch';
import { useServices } from '../store/ServicesContext';

/**
 * Returns a function that refreshes the account, the clock offset and every membership's offline
 * data, and resolves to false if a retry could fetch more. It never rejects: the cache keeps what
 * it had, and each screen reports its own request.
 */
export function useRefreshOfflineData(): () => Promise<boolean> {
  const { auth, cache } = useServices();
  return useCallback(async () => {
    await Promise.allSettled([auth.refreshAccount()]);
    const memberships = auth.getSignedInState()?.account.memberships ?? [];
    const results = await Promise.allSettled(
      memberships.map(membership => prefetchOfflineData(cache, membership)),
    );
    return results.every(
      result =>
        result.status === 'fulfilled' || !isTransientError(result.reason),
    );
  }, [auth, cache]);
}

export function useAutomaticOfflineRefresh(): void {
  const { platform } = useServices();
  const refreshOfflineData = useRefreshOfflineData();
  useEffect(
    () => runOnEachResume(platform, refreshOfflineData),
    [platform, refreshOfflineData],
  );
}
