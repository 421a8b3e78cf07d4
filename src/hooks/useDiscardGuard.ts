import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../store/ConfirmContext';

interface GuardedForm {
  isDirty: boolean;
  isSubmitting?: boolean;
  isSent?: boolean;
  /** Set while the send can be cancelled. Leaving then cancels it, and does not wait. */
  cancelSend?: () => void;
}

/** Returns a function that asks whether to discard the user's input, and if so calls `onDiscard`. */
export function useConfirmDiscard(message?: string) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return (onDiscard: () => void): void =>
    void requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discardChanges.title'),
      message: message ?? t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && onDiscard());
}

/**
 * Asks before a dirty form is left, by any gesture or button. Leaving during a send, which includes
 * the send's own navigation, waits for its result and is dropped if it fails.
 */
export function useDiscardGuard({
  isDirty,
  isSubmitting = false,
  isSent = false,
  cancelSend,
}: GuardedForm): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const deferredAction = useRef<NavigationAction>(undefined);

  usePreventRemove(isDirty || isSubmitting, ({ data }) => {
    if (isSubmitting && !cancelSend) {
      deferredAction.current = data.action;
      return;
    }
    cancelSend?.();
    confirmDiscard(() => navigation.dispatch(data.action));
  });

  useEffect(() => {
    const action = deferredAction.current;
    if (action && !isSubmitting) {
      deferredAction.current = undefined;
      if (isSent) {
        navigation.dispatch(action);
      }
    }
  }, [isSubmitting, isSent, navigation]);
}

export type NestedFormGuard = ReturnType<typeof useNestedFormGuard>;

/** Guards a screen that replaces one nested form with another. The form reports to `setIsDirty`. */
export function useNestedFormGuard() {
  const [isDirty, setIsDirty] = useState(false);
  const confirmDiscard = useConfirmDiscard();
  useDiscardGuard({ isDirty });
  return {
    setIsDirty,
    leaveForm: (onLeave: () => void) =>
      isDirty ? confirmDiscard(onLeave) : onLeave(),
  };
}
