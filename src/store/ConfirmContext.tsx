import { type PropsWithChildren, useCallback, useState } from 'react';

import {
  type Confirmation,
  ConfirmDialog,
} from '../components/common/ConfirmDialog';
import { createRequiredContext } from './createRequiredContext';

/** Shows a dialog, and resolves to whether the user confirmed. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface OpenDialog extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<RequestConfirmation>('ConfirmContext');

export { useConfirm };

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve =>
        setDialog({
          ...confirmation,
          onAnswer: isConfirmed => {
            setDialog(undefined);
            resolve(isConfirmed);
          },
        }),
      ),
    [],
  );

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  );
}
