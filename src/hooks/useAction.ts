import { useRef, useState } from 'react';

import type { Confirmation } from '../components/common/ConfirmDialog';
import { describeError } from '../i18n/errorMessages';
import { useConfirm } from '../store/ConfirmContext';
import { useToast } from '../store/ToastContext';

interface Action {
  confirmation?: Confirmation;
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
  onSuccess?: () => void;
}

/** Runs a request that has no form, such as a delete, one at a time. A toast reports the result. */
export function useAction() {
  const requestConfirmation = useConfirm();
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
      onSuccess?.();
    } catch (error) {
      showToast(describeError(error), 'danger');
    }
    isInProgress.current = false;
    setIsBusy(false);
  }

  return { runAction: (action: Action) => void performAction(action), isBusy };
}
