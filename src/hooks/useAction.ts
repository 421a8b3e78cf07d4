import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { Confirmation } from '../components/common/ConfirmDialog';
import { describeError } from '../i18n/errorMessages';
import { useConfirm } from '../store/ConfirmContext';
import { useToast } from '../store/ToastContext';

interface Action {
  confirmation?: Confirmation;
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
  /** Skipped if the user has left the screen, where it would navigate from another one. */
  onSuccess?: () => void;
}

/** Runs a request that has no form, such as a delete, one at a time. A toast reports the result. */
export function useAction() {
  const requestConfirmation = useConfirm();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isInProgress = useRef(false);

  async function performAction({
    confirmation,
    sendRequest,
    successMessage,
    onSuccess,
  }: Action) {
    if (
      isInProgress.current ||
      (confirmation && !(await requestConfirmation(confirmation)))
    ) {
      return;
    }
    isInProgress.current = true;
    setIsBusy(true);
    try {
      await sendRequest();
      if (successMessage) {
        showToast(successMessage);
      }
      if (navigation.isFocused()) {
        onSuccess?.();
      }
    } catch (error) {
      showToast(describeError(error), 'danger');
    }
    isInProgress.current = false;
    setIsBusy(false);
  }

  return { runAction: (action: Action) => void performAction(action), isBusy };
}
