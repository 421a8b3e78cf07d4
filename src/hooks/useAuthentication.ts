import { useTranslation } from 'react-i18next';

import { type Credentials, signIn } from '../services/generated';
import { useConfirm } from '../store/ConfirmContext';
import { useRegisterSync } from '../store/RegisterSyncContext';
import { useServices } from '../store/ServicesContext';

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { auth } = useServices();
  return async credentials => {
    const { data } = await signIn({ body: credentials });
    await auth.startSession(data);
  };
}

/** Returns a function that signs out after a confirmation, which warns of unsent registers. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { queue } = useRegisterSync();
  const requestConfirmation = useConfirm();
  return async () => {
    const count = queue.registers.get().length;
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('account.signOut.title'),
      message:
        count > 0
          ? t('account.signOut.queuedWarning', { count })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  };
}
