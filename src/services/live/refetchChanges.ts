import type { QueryClient } from '@tanstack/react-query';

import { prefetchOfflineData } from '../cache/prefetch';
import { getSnapshotResource } from '../cache/resources';
import type { LiveChange, Membership } from '../generated';
import { invalidateTags } from '../queryClient';
import type { Services } from '../startServices';

/** The server sends it on each connection, and whenever it may have missed changes. */
const WILDCARD_TAG = '*';
const SNAPSHOT_TAGS = ['register', 'class'];

interface RefetchTarget extends Pick<Services, 'auth' | 'cache'> {
  queryClient: QueryClient;
  membership: Membership;
}

/**
 * Returns a function that refetches what changes name. Changes that arrive during a refetch share
 * the next one, so that a slow connection's requests are never cancelled by newer ones.
 */
export function createRefetcher(target: RefetchTarget) {
  const pendingChanges: LiveChange[] = [];
  let isRefetching = false;
  return async (changes: LiveChange[]): Promise<void> => {
    pendingChanges.push(...changes);
    if (isRefetching) {
      return;
    }
    isRefetching = true;
    while (pendingChanges.length > 0) {
      await refetchChanges(target, pendingChanges.splice(0));
    }
    isRefetching = false;
  };
}

/** It never rejects: each screen reports its own request. */
function refetchChanges(
  { auth, cache, queryClient, membership }: RefetchTarget,
  changes: LiveChange[],
): Promise<unknown> {
  const tags = changes.map(({ tag }) => tag);
  const isWildcard = tags.includes(WILDCARD_TAG);
  const requests: Promise<unknown>[] = [
    isWildcard
      ? queryClient.invalidateQueries()
      : invalidateTags(queryClient, tags),
  ];
  if (isWildcard || tags.includes('account')) {
    requests.push(auth.refreshAccount());
  }
  if (membership.role !== 'learner') {
    const classIds = changes
      .filter(({ tag }) => SNAPSHOT_TAGS.includes(tag))
      .map(({ classId }) => classId);
    for (const classId of new Set(classIds)) {
      // A change with no class, such as an import, can affect every class.
      requests.push(
        classId
          ? cache.refresh(getSnapshotResource(membership.id, classId))
          : prefetchOfflineData(cache, membership),
      );
    }
  }
  return Promise.allSettled(requests);
}
