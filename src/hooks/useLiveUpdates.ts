import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LiveConnection } from '../services/live/LiveConnection';
import { createRefetcher } from '../services/live/refetchChanges';
import { useMembership } from '../store/AccountContext';
import { useServices } from '../store/ServicesContext';

/** Refetches what the server reports as changed, for the membership on screen. */
export function useLiveUpdates(): void {
  const { platform, auth, cache } = useServices();
  const { id, role } = useMembership();
  const queryClient = useQueryClient();
  useEffect(() => {
    const token = auth.getSignedInState()?.token;
    if (!token) {
      return;
    }
    const refetchChanges = createRefetcher({
      auth,
      cache,
      queryClient,
      membership: { id, role },
    });
    return new LiveConnection(
      platform,
      { token, membershipId: id },
      changes => void refetchChanges(changes),
    ).start();
  }, [platform, auth, cache, queryClient, id, role]);
}
