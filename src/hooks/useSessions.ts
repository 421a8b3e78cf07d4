import { useMemo } from 'react';

import { getSessionsResource } from '../services/cache/resources';
import type { Session } from '../services/generated';
import type { RegisterKey } from '../services/register/registerKey';
import {
  getLocalState,
  getServerState,
  type LocalRegisters,
  type TrackedSession,
} from '../services/register/sessionStates';
import { useMembership } from '../store/AccountContext';
import { useNow } from '../store/DatesContext';
import { useRegisterSync } from '../store/RegisterSyncContext';
import type { QueryState } from '../types/query';
import { useCachedResource, useCachedValue } from './useCachedResource';
import { useObservable } from './useObservable';

/** Returns the drafts and queued registers of the membership on screen. */
export function useLocalRegisters(): LocalRegisters {
  const membershipId = useMembership().id;
  const sync = useRegisterSync();
  const queued = useObservable(sync.queue.registers);
  const drafts = useObservable(sync.drafts.keys);
  return useMemo(() => {
    const isOwn = (key: RegisterKey) => key.membershipId === membershipId;
    return { queued: queued.filter(isOwn), drafts: drafts.filter(isOwn) };
  }, [membershipId, queued, drafts]);
}

/** Returns the sessions from 30 days back to 60 ahead, each with the state of its register. */
export function useSessions(): QueryState<TrackedSession[]> {
  const query = useCachedResource(getSessionsResource(useMembership().id));
  const local = useLocalRegisters();
  const now = useNow();
  const sessions = useMemo(
    () =>
      query.data?.items.map(session => ({
        ...session,
        state: getLocalState(session, local) ?? getServerState(session, now),
      })),
    [query.data, local, now],
  );
  return { ...query, data: sessions };
}

/** Returns a session from the cached list, with no request. Undefined on an unscheduled date. */
export function useSession(key: RegisterKey): Session | undefined {
  return useCachedValue(getSessionsResource(key.membershipId))?.items.find(
    ({ classId, date }) => classId === key.classId && date === key.date,
  );
}
