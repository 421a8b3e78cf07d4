import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LiveConnection } from '../services/live/LiveConnection';
import { createRefetcher } from '../services/live/refetchChanges';
import { useServices } from '../store/ServicesContext';

/** Refetches what the server reports as changed. Remount it when the membership changes. */
export function useLiveUpdates(): void {
  const { platform, auth, cache } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const { token, membership } = auth.getSignedInState() ?? {};
    if (!token || !membership) {
      return;
    }
    const refetchChanges = createRefetcher({
      auth,
      cache,
      queryClient,
      membership,
    });
    return new LiveConnection(
      platform,
      { token, membershipId: membership.id },
      changes => void refetchChanges(changes),
    ).start();
  }, [platform, auth, cache, queryClient]);
}
