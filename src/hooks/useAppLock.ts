import { useEffect, useState } from 'react';

import { subscribeToResume } from '../services/appLifecycle';
import type { LockStatus } from '../services/AppLock';
import { usePlatform, useServices } from '../store/ServicesContext';
import { useObservable } from './useObservable';

export function useLockStatus(): LockStatus {
  return useObservable(useServices().appLock.status);
}

/** Returns false once the phone reports no screen lock. It asks again on return from the background. */
export function useHasScreenLock(): boolean {
  const platform = usePlatform();
  const [hasScreenLock, setHasScreenLock] = useState(true);
  useEffect(() => {
    const checkScreenLock = () =>
      void platform.deviceLock.isAvailable().then(setHasScreenLock);
    checkScreenLock();
    return subscribeToResume(platform, checkScreenLock);
  }, [platform]);
  return hasScreenLock;
}
