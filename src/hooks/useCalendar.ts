import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getSessionsResource } from '../services/cache/resources';
import {
  buildCachedCalendar,
  type CalendarDays,
  groupEntriesByDate,
} from '../services/calendarEntries';
import {
  createCalendarEventMutation,
  createCancellationMutation,
  deleteCalendarEventMutation,
  deleteCancellationMutation,
  getCalendarEventOptions,
  getCalendarOptions,
  listCancellationsInfiniteOptions,
  updateCalendarEventMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { useMembership } from '../store/AccountContext';
import type { QueryState } from '../types/query';
import type { DateRange } from '../utils/dates';
import { cursorPaging, joinPages } from './paging';
import { useCachedValue } from './useCachedResource';

/** Returns each date's entries. Until the server answers, they are the sessions that SQLite holds. */
export function useCalendarDays({
  from,
  to,
}: DateRange): QueryState<CalendarDays> {
  const { id, timezone } = useMembership();
  const { data, error, refetch } = useQuery(
    getCalendarOptions({ query: { from, to } }),
  );
  const cachedSessions = useCachedValue(getSessionsResource(id))?.items;
  const days = useMemo(() => {
    const calendar =
      data ?? buildCachedCalendar(cachedSessions ?? [], { from, to });
    return calendar && groupEntriesByDate(calendar, { from, to }, timezone);
  }, [data, cachedSessions, from, to, timezone]);
  return { data: days, error, refetch };
}

export function useCalendarEvent(eventId: string) {
  return useQuery(getCalendarEventOptions({ path: { eventId } }));
}

export function useCalendarMutations() {
  return {
    createCalendarEvent: useMutation(createCalendarEventMutation()).mutateAsync,
    updateCalendarEvent: useMutation(updateCalendarEventMutation()).mutateAsync,
    deleteCalendarEvent: useMutation(deleteCalendarEventMutation()).mutateAsync,
    createCancellation: useMutation(createCancellationMutation()).mutateAsync,
    deleteCancellation: useMutation(deleteCancellationMutation()).mutateAsync,
  };
}

export function useCancellations() {
  const query = useInfiniteQuery({
    ...listCancellationsInfiniteOptions(),
    ...cursorPaging,
  });
  return joinPages(query);
}
