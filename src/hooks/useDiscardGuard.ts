import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../store/ConfirmContext';

interface GuardedForm {
  isDirty: boolean;
  isSubmitting?: boolean;
  isSent?: boolean;
}

/**
 * Asks before a dirty form is left, by any gesture or button. Leaving during a send, which includes
 * the send's own navigation, waits for its result and is dropped if it fails.
 */
export function useDiscardGuard({
  isDirty,
  isSubmitting = false,
  isSent = false,
}: GuardedForm): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const deferredAction = useRef<NavigationAction>(undefined);

  usePreventRemove(isDirty || isSubmitting, ({ data }) => {
    if (isSubmitting) {
      deferredAction.current = data.action;
      return;
    }
    void requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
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
