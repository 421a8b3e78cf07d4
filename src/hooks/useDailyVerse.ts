import { useEffect } from 'react';

import type { DailyVerse } from '../services/generated';
import { verseResource } from '../services/verse/dailyVerse';
import { useDates } from '../store/DatesContext';
import type { QueryState } from '../types/query';
import { useCachedResource } from './useCachedResource';

/** Returns the last verse that the phone received, and fetches the next at the masjid's midnight. */
export function useDailyVerse(): QueryState<DailyVerse> {
  const { today } = useDates();
  const query = useCachedResource(verseResource);
  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.date !== today;
  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, refetch]);
  return query;
}
