import type { Membership } from '../generated';
import {
  getClassesResource,
  getSessionsResource,
  getSnapshotResource,
} from './resources';
import type { ResponseCache } from './ResponseCache';

/** Stores what `membership` needs to take registers offline, and deletes what that replaces. */
export async function prefetchOfflineData(
  cache: ResponseCache,
  membership: Membership,
): Promise<void> {
  const classes = await cache.refresh(getClassesResource(membership.id));
  const taughtClasses =
    membership.role === 'learner'
      ? []
      : classes.items.filter(({ isArchived }) => !isArchived);
  await cache.refresh(getSessionsResource(membership.id));
  // One request at a time leaves a weak connection free for the queue and the open screen.
  for (const { id } of taughtClasses) {
    await cache.refresh(getSnapshotResource(membership.id, id));
  }
  cache.deleteOlderResponses(membership.id, classes.readAt);
}
