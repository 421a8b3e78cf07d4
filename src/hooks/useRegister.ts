import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';

import {
  getRegisterResource,
  getSnapshotResource,
} from '../services/cache/resources';
import type { Register } from '../services/generated';
import { listMarkEventsOptions } from '../services/generated/@tanstack/react-query.gen';
import type { RegisterKey } from '../services/register/registerKey';
import {
  buildRegisterView,
  keepRowPositions,
  type RegisterView,
} from '../services/register/registerView';
import { selectLatestRegister } from '../services/register/snapshot';
import { useRegisterSync } from '../store/RegisterSyncContext';
import type { QueryState } from '../types/query';
import { useCachedResource, useCachedValue } from './useCachedResource';

/** Returns queued marks over the server's. Remount the component when `key` changes. */
export function useRegister(key: RegisterKey): QueryState<RegisterView> {
  const { queue } = useRegisterSync();
  const query = useCachedResource(getRegisterResource(key));
  const snapshot = useCachedValue(
    getSnapshotResource(key.membershipId, key.classId),
  );
  const latestRegister = useMemo(
    () => selectLatestRegister(query.data, snapshot, key.date),
    [query.data, snapshot, key.date],
  );
  const register = useFixedRowPositions(latestRegister);
  const queued = useSyncExternalStore(queue.registers.subscribe, () =>
    queue.findRegister(key),
  );
  const view = useMemo(
    () => register && buildRegisterView(register, queued?.marks),
    [register, queued],
  );
  return { ...query, data: view };
}

function useFixedRowPositions(register: Register | undefined) {
  const [state, setState] = useState({ source: register, shown: register });
  if (!register || register === state.source) {
    return state.shown;
  }
  const entries = keepRowPositions(
    state.shown?.entries ?? [],
    register.entries,
  );
  const shown = { ...register, entries };
  setState({ source: register, shown });
  return shown;
}

export function useMarkEvents(classId: string, date: string) {
  return useQuery(listMarkEventsOptions({ path: { classId, date } }));
}
