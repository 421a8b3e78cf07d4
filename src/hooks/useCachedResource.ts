import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import {
  type CachedResource,
  getResourceId,
  type TimestampedResponse,
} from '../services/cache/ResponseCache';
import { useServices } from '../store/ServicesContext';
import type { QueryState } from '../types/query';

/** Returns what SQLite holds for `resource`, with no request. */
export function useCachedValue<Value extends TimestampedResponse>(
  resource: CachedResource<Value>,
): Value | undefined {
  const { cache } = useServices();
  return useSyncExternalStore(cache.subscribe, () => cache.read(resource));
}

/** Returns what SQLite holds for `resource`, and refreshes it from the network. */
export function useCachedResource<Value extends TimestampedResponse>(
  resource: CachedResource<Value>,
): QueryState<Value> {
  const { cache } = useServices();
  const { error, refetch } = useQuery({
    queryKey: [{ id: getResourceId(resource), tags: resource.tags }],
    queryFn: async () => (await cache.refresh(resource)).readAt,
  });
  return { data: useCachedValue(resource), error, refetch };
}
