import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../store/ServicesContext';

/** Has a screen reader say `text` when it appears or changes, unless the app is locked. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const { appLock } = useServices();
  useEffect(() => {
    if (text && appLock.status.get() !== 'locked') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, appLock]);
}
