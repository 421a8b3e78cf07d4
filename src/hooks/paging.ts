import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { QueryState } from '../types/query';

/** Spread over the generated infinite query options of an operation with a `cursor` parameter. */
export const cursorPaging = {
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
  // The generated options type `select` for another page parameter.
  select: undefined,
};

/** Joins the loaded pages. Pass `loadNextPage` to a list's `onEndReached`. */
export function joinPages<Item>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>,
): QueryState<Item[]> & { loadNextPage: () => void } {
  return {
    data: query.data?.pages.flatMap(page => page.items),
    error: query.error,
    refetch: query.refetch,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
