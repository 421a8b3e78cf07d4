import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { isInForeground, subscribeToResume } from '../services/appLifecycle';
import {
  createRegisterSync,
  type RegisterSync,
} from '../services/register/registerSync';
import { useAccount } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [RegisterSyncContext, useRegisterSync] =
  createRequiredContext<RegisterSync>('RegisterSyncContext');

export { useRegisterSync };

/** Sends the signed-in user's queue while the app is in the foreground. */
export function RegisterSyncProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { platform } = services;
  const userId = useAccount().id;
  const sync = useMemo(
    () => createRegisterSync(services, userId),
    [services, userId],
  );

  useEffect(() => {
    const { sender } = sync;
    if (isInForeground(platform)) {
      void sender.start();
    }
    const unsubscribeResume = subscribeToResume(
      platform,
      () => void sender.start(),
    );
    const unsubscribeAppState = platform.appState.subscribe(() => {
      if (!isInForeground(platform)) {
        sender.stop();
      }
    });
    return () => {
      unsubscribeResume();
      unsubscribeAppState();
      sender.stop();
    };
  }, [platform, sync]);

  return <RegisterSyncContext value={sync}>{children}</RegisterSyncContext>;
}
