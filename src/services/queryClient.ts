import { MutationCache, QueryClient } from '@tanstack/react-query';

/**
 * Returns a client in which every successful mutation refetches every mounted query, so that no
 * screen needs to know which lists its change affects.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // The phone's connectivity report can be wrong, so requests are always attempted.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: () => void queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}

/** Refetches the mounted queries of operations that have one of the OpenAPI `tags`. */
export function invalidateTags(
  queryClient: QueryClient,
  tags: readonly string[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const [key] = queryKey as [{ tags?: readonly string[] }];
      return tags.some(tag => key.tags?.includes(tag));
    },
  });
}
