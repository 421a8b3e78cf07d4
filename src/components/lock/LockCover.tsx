import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLockStatus } from '../../hooks/useAppLock';
import { LockPage } from './LockPage';

/**
 * Hides `children` while the app is locked or covered. They stay mounted and keep their state. A
 * Modal is a separate window, so it needs its own cover.
 */
export function LockCover({ children }: PropsWithChildren) {
  const status = useLockStatus();
  const isHidden = status !== 'unlocked';
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && <LockPage isLocked={status === 'locked'} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
