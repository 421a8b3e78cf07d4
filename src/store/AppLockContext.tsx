import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { LockCover } from '../components/lock/LockCover';
import { useLockStatus } from '../hooks/useAppLock';
import { useServices } from './ServicesContext';

export function AppLockProvider({ children }: PropsWithChildren) {
  const { appLock } = useServices();
  const isLocked = useLockStatus() === 'locked';

  useEffect(() => appLock.start(), [appLock]);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    // Android's back button must not navigate the hidden screens.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isLocked]);

  return <LockCover>{children}</LockCover>;
}
