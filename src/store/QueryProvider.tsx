import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { subscribeToResume } from '../services/appLifecycle';
import { createQueryClient } from '../services/queryClient';
import { usePlatform } from './ServicesContext';

/** Owns one QueryClient. Give it a `key` for each membership, so that no data crosses between them. */
export function QueryProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = subscribeToResume(
      platform,
      () => void queryClient.invalidateQueries(),
    );
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [platform, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
